import type { MarketInfo } from '../type/market';
import type { PositionSnapshot } from '../type/snapshot';
import { Decimal, scaleDown, type DecimalValue } from '../utils/decimal';

const PRICE_SCALE_DECIMALS = 36;

export function calculatePriceUsd(rawPrice: bigint, underlyingDecimals: number): DecimalValue {
  return scaleDown(rawPrice, PRICE_SCALE_DECIMALS - underlyingDecimals);
}

export function findMarketInfo(
  snapshot: PositionSnapshot,
  cTokenAddress: string,
): MarketInfo | undefined {
  return snapshot.markets.find((market) => market.cTokenAddress === cTokenAddress);
}

/** Reserves can exceed cash, so the result can pass 1, or be null for lack of a denominator. */
export function calculateMarketUtilization(market: MarketInfo | undefined): DecimalValue | null {
  if (!market || market.totalBorrows === null) return null;

  const totalBorrows = new Decimal(market.totalBorrows);
  if (totalBorrows.isZero()) return totalBorrows;
  if (market.cash === null || market.reserves === null) return null;

  const denominator = totalBorrows.plus(market.cash).minus(market.reserves);
  return denominator.isGreaterThan(0) ? totalBorrows.dividedBy(denominator) : null;
}
