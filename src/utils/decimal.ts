import { BigNumber } from 'bignumber.js';

import type { DecimalString } from '../type/market';

/** With the default precisions an APY runs to thousands of digits and dust divides to zero. */
export const Decimal = BigNumber.clone({ POW_PRECISION: 60, DECIMAL_PLACES: 60 });

export type DecimalValue = BigNumber;

/** Excludes `number`, so that a float cannot become an amount. */
export type DecimalInput = DecimalValue | DecimalString | bigint;

/** Returns `rawInteger / 10^decimals`. */
export function scaleDown(rawInteger: DecimalInput, decimals: number): DecimalValue {
  return new Decimal(rawInteger).shiftedBy(-decimals);
}

export function sumDecimals(values: DecimalValue[]): DecimalValue {
  return values.reduce((total, value) => total.plus(value), new Decimal(0));
}
