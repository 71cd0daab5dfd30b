import { UTILIZATION_CAP } from '../constants/limits';
import type { PositionSnapshot } from '../type/snapshot';
import { Decimal, type DecimalInput, type DecimalValue } from './decimal';

export const DASH = '—';
export const INFINITY = '∞';
const MINUS = '−';

/** `rounded` is already rounded, so a value that rounded to zero gets no sign. */
function formatSigned(rounded: DecimalValue, decimalPlaces: number, plusSign = ''): string {
  const digits = rounded.abs().toFormat(decimalPlaces);
  if (rounded.isZero()) return digits;
  return (rounded.isNegative() ? MINUS : plusSign) + digits;
}

function roundHalfUp(value: DecimalInput, decimalPlaces: number): DecimalValue {
  return new Decimal(value).decimalPlaces(decimalPlaces, Decimal.ROUND_HALF_UP);
}

function isDust(value: DecimalInput, decimalPlaces: number): boolean {
  return !new Decimal(value).isZero() && roundHalfUp(value, decimalPlaces).isZero();
}

function formatRatio(ratio: DecimalInput | null, decimalPlaces: number): string {
  if (ratio === null) return DASH;
  const percent = roundHalfUp(new Decimal(ratio).shiftedBy(2), decimalPlaces);
  return `${formatSigned(percent, decimalPlaces)}%`;
}

/** The number alone, for layouts that show the unit separately. */
export function formatUsdNumber(valueUsd: DecimalInput | null): string {
  if (valueUsd === null) return DASH;
  return isDust(valueUsd, 2) ? '<0.01' : formatSigned(roundHalfUp(valueUsd, 2), 2);
}

export function formatUsd(valueUsd: DecimalInput | null): string {
  return valueUsd === null ? DASH : `${formatUsdNumber(valueUsd)} USD`;
}

export function formatTokenAmount(amount: DecimalInput | null, symbol: string): string {
  if (amount === null) return DASH;
  return `${isDust(amount, 6) ? '<0.000001' : roundHalfUp(amount, 6).toFormat()} ${symbol}`;
}

/** Rounds down, so the figure never looks safer than it is. Null means no debt. */
export function formatHealthFactor(healthFactor: DecimalInput | null): string {
  if (healthFactor === null) return INFINITY;
  const value = new Decimal(healthFactor);
  return value.isLessThan(1000) ? value.toFixed(2, Decimal.ROUND_DOWN) : '>999';
}

export function formatLiveHealthFactor(snapshot: PositionSnapshot): string {
  return snapshot.incompleteReason ? 'Incomplete' : formatHealthFactor(snapshot.healthFactor);
}

export function formatPercent(ratio: DecimalInput | null): string {
  return formatRatio(ratio, 1);
}

export function formatAccountUtilization(ratio: DecimalInput | null): string {
  const isCapped = ratio !== null && new Decimal(ratio).isGreaterThanOrEqualTo(UTILIZATION_CAP);
  return isCapped ? formatRatio(UTILIZATION_CAP, 0) : formatPercent(ratio);
}

/** A debt against a dust supply gives a net APY with dozens of digits, so the display is bounded. */
export function formatApy(apy: DecimalInput | null): string {
  if (apy === null || new Decimal(apy).abs().isLessThan(10_000)) return formatRatio(apy, 2);
  return new Decimal(apy).isNegative() ? `<${MINUS}999,999%` : '>999,999%';
}

/** Rounds toward zero, so liquidation never looks further away than it is. */
export function formatLiquidationShock(shock: DecimalInput): string {
  const percent = new Decimal(shock).shiftedBy(2).decimalPlaces(1, Decimal.ROUND_DOWN);
  return `${formatSigned(percent, 1, '+')}%`;
}

export function formatShockPercent(wholePercent: number): string {
  return `${formatSigned(new Decimal(wholePercent), 0, '+')}%`;
}

export function formatBlockNumber(blockNumber: number): string {
  return new Decimal(blockNumber).toFormat();
}
