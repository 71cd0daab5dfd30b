import { lruMemoize } from '@reduxjs/toolkit';

import { BUNDLED_MARKETS } from '../constants/contracts';
import { Decimal, scaleDown, type DecimalValue } from '../utils/decimal';
import { MANTISSA_DECIMALS } from './exposure';
import { sumKnownValuesUsd, type Holding } from './holdings';

const BLOCKS_PER_DAY = 7200;
const DAYS_PER_YEAR = 365;
/** A cToken refuses to accrue above this borrow rate, so a higher rate has no meaningful APY. */
const MAX_RATE_PER_BLOCK = 5_000_000_000_000n;

function compoundRate(ratePerBlock: bigint | null): DecimalValue | null {
  if (ratePerBlock === null || ratePerBlock > MAX_RATE_PER_BLOCK) return null;
  const dailyRate = scaleDown(ratePerBlock, MANTISSA_DECIMALS).times(BLOCKS_PER_DAY);
  return dailyRate.plus(1).pow(DAYS_PER_YEAR).minus(1);
}

/** Memoized: the power is the costliest step, and all addresses at one block share the same rates. */
export const calculateApy = lruMemoize(compoundRate, { maxSize: 2 * BUNDLED_MARKETS.length });

export function sumYearlyInterestUsd(holdings: Holding[]): DecimalValue | null {
  let totalUsd = new Decimal(0);
  for (const { valueUsd, apy } of holdings) {
    if (valueUsd === null || apy === null) return null;
    totalUsd = totalUsd.plus(valueUsd.times(apy));
  }
  return totalUsd;
}

/** Null when a value or a rate that it needs is unknown. */
export function calculateNetApy(supplies: Holding[], debts: Holding[]): DecimalValue | null {
  if (supplies.length === 0) return new Decimal(0);

  const earnedUsd = sumYearlyInterestUsd(supplies);
  const paidUsd = sumYearlyInterestUsd(debts);
  if (earnedUsd === null || paidUsd === null) return null;

  const totalSupplyUsd = sumKnownValuesUsd(supplies);
  if (totalSupplyUsd.isZero()) return new Decimal(0);
  return earnedUsd.minus(paidUsd).dividedBy(totalSupplyUsd);
}
