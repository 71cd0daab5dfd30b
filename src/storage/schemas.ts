import * as v from 'valibot';

import { REFRESH_MINUTE_OPTIONS } from '../constants/settings';
import { findUrlProblem } from '../gate/findUrlProblem';
import type { MarketInfo, MarketPosition } from '../type/market';
import type { PositionSnapshot } from '../type/snapshot';

const id = v.pipe(v.string(), v.nonEmpty());
const address = v.pipe(v.string(), v.regex(/^0x[0-9a-f]{40}$/));
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const decimal = v.pipe(v.string(), v.regex(/^-?\d{1,200}(\.\d{1,200})?$/));
const nullableDecimal = v.nullable(decimal);
const nullableInteger = v.nullable(v.pipe(v.string(), v.regex(/^\d{1,78}$/)));

export const watchedAddressSchema = v.object({
  id,
  address,
  label: v.nullable(v.string()),
  sortIndex: count,
  createdAt: timestamp,
  lastFetchedAt: v.nullable(timestamp),
});

export const watchlistSchema = v.array(watchedAddressSchema);

export const selectionSchema = v.nullable(id);

export const settingsSchema = v.object({
  rpcUrl: v.pipe(
    v.string(),
    v.check((url) => findUrlProblem(url) === null),
  ),
  refreshMinutes: v.picklist(REFRESH_MINUTE_OPTIONS),
});

/** The simulator relies on these values for every market that is not marked as skipped. */
function hasSimulatorInputs(position: MarketPosition): boolean {
  return ![
    position.underlyingDecimals,
    position.cTokenBalance,
    position.exchangeRate,
    position.rawBorrowBalance,
    position.rawPrice,
    position.rawCollateralFactor,
  ].includes(null);
}

const marketPositionSchema: v.GenericSchema<MarketPosition> = v.pipe(
  v.object({
    addressId: id,
    cTokenAddress: address,
    symbol: v.string(),
    underlyingDecimals: v.nullable(count),
    cTokenBalance: nullableInteger,
    exchangeRate: nullableInteger,
    supplyUnderlying: nullableDecimal,
    borrowUnderlying: nullableDecimal,
    priceUsd: nullableDecimal,
    supplyApy: nullableDecimal,
    borrowApy: nullableDecimal,
    collateralFactor: nullableDecimal,
    isCollateral: v.boolean(),
    isStable: v.boolean(),
    isDeprecated: v.boolean(),
    isSkipped: v.boolean(),
    rawBorrowBalance: nullableInteger,
    rawPrice: nullableInteger,
    rawCollateralFactor: nullableInteger,
  }),
  v.check((position) => position.isSkipped || hasSimulatorInputs(position)),
);

const marketInfoSchema: v.GenericSchema<MarketInfo> = v.object({
  cTokenAddress: address,
  symbol: v.string(),
  cash: nullableInteger,
  totalBorrows: nullableInteger,
  reserves: nullableInteger,
  supplyRatePerBlock: nullableInteger,
  borrowRatePerBlock: nullableInteger,
  collateralFactor: nullableDecimal,
  accrualBlockNumber: nullableInteger,
  fetchedAt: timestamp,
});

export const snapshotSchema: v.GenericSchema<PositionSnapshot> = v.pipe(
  v.object({
    addressId: id,
    address,
    blockNumber: count,
    blockTime: timestamp,
    fetchedAt: timestamp,
    endpointHash: v.string(),
    oracleAddress: address,
    totalSupplyUsd: decimal,
    totalBorrowUsd: nullableDecimal,
    borrowLimitUsd: nullableDecimal,
    healthFactor: nullableDecimal,
    netApy: nullableDecimal,
    utilization: nullableDecimal,
    compAccrued: nullableDecimal,
    compPriceUsd: nullableDecimal,
    incompleteReason: v.nullable(v.picklist(['marketSkipped', 'comptrollerFailed', 'mismatch'])),
    hasShortfall: v.boolean(),
    positions: v.array(marketPositionSchema),
    markets: v.array(marketInfoSchema),
  }),
  v.check(
    ({ incompleteReason, positions }) =>
      incompleteReason !== null ||
      !positions.some((position) => position.isCollateral && position.isSkipped),
  ),
);
