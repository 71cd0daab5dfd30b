import type { DecimalString, MarketPosition, PositionSide } from '../type/market';
import type { PositionSnapshot } from '../type/snapshot';
import { Decimal, sumDecimals, type DecimalValue } from '../utils/decimal';

/** A supply or a debt that exists, or may exist because its balance is unknown. */
export interface Holding {
  position: MarketPosition;
  amount: DecimalString | null;
  /** Null when the market was skipped. */
  valueUsd: DecimalValue | null;
  apy: DecimalString | null;
}

function mayHoldBalance(position: MarketPosition, side: PositionSide): boolean {
  return (side === 'supply' ? position.cTokenBalance : position.rawBorrowBalance) !== '0';
}

export function getHolding(position: MarketPosition, side: PositionSide): Holding {
  const { priceUsd, isSkipped } = position;
  const amount = side === 'supply' ? position.supplyUnderlying : position.borrowUnderlying;
  const apy = side === 'supply' ? position.supplyApy : position.borrowApy;
  const valueUsd =
    isSkipped || amount === null || priceUsd === null ? null : new Decimal(amount).times(priceUsd);
  return { position, amount, valueUsd, apy };
}

function compareHoldings(left: Holding, right: Holding): number {
  if (left.valueUsd && right.valueUsd) return right.valueUsd.comparedTo(left.valueUsd) ?? 0;
  return Number(left.valueUsd !== null) - Number(right.valueUsd !== null);
}

/** Holdings of unknown value come first, then the rest from the largest down. */
export function listHoldings(positions: MarketPosition[], side: PositionSide): Holding[] {
  return positions
    .filter((position) => mayHoldBalance(position, side))
    .map((position) => getHolding(position, side))
    .sort(compareHoldings);
}

export function sumKnownValuesUsd(holdings: Holding[]): DecimalValue {
  return sumDecimals(holdings.flatMap((holding) => holding.valueUsd ?? []));
}

export function calculateShare(
  holding: Holding,
  totalUsd: DecimalString | null,
): DecimalValue | null {
  if (holding.valueUsd === null || totalUsd === null) return null;
  return holding.valueUsd.isZero() ? holding.valueUsd : holding.valueUsd.dividedBy(totalUsd);
}

export function calculateNetPositionUsd(snapshot: PositionSnapshot): DecimalValue | null {
  const { totalSupplyUsd, totalBorrowUsd } = snapshot;
  return totalBorrowUsd === null ? null : new Decimal(totalSupplyUsd).minus(totalBorrowUsd);
}

export function calculateCompValueUsd(snapshot: PositionSnapshot): DecimalValue | null {
  const { compAccrued, compPriceUsd } = snapshot;
  if (compAccrued === null || compPriceUsd === null) return null;
  return new Decimal(compAccrued).times(compPriceUsd);
}

export function listSkippedMarkets(positions: MarketPosition[]): MarketPosition[] {
  return positions.filter((position) => position.isSkipped);
}

export function isEmptyPosition(positions: MarketPosition[]): boolean {
  return !positions.some(
    (position) =>
      position.isSkipped ||
      mayHoldBalance(position, 'supply') ||
      mayHoldBalance(position, 'borrow'),
  );
}
