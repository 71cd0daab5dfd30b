import type { MarketPosition } from '../type/market';
import type { HealthBand } from '../type/snapshot';
import { scaleDown, type DecimalValue } from '../utils/decimal';
import {
  calculateExposure,
  listEnteredMarkets,
  MANTISSA_DECIMALS,
  type EnteredMarket,
} from './exposure';
import { calculateHealthFactor, classifyHealth } from './health';

/** Whole percentages. */
export interface Shocks {
  uniformPercent: number;
  /** Keyed by symbol, so one entry covers both WBTC markets. */
  overridePercents: Partial<Record<string, number>>;
}

export interface Asset {
  symbol: string;
  isStable: boolean;
}

export interface Simulation {
  borrowLimitUsd: DecimalValue;
  debtUsd: DecimalValue;
  healthFactor: DecimalValue | null;
  band: HealthBand;
}

export function getShockPercent(asset: Asset, shocks: Shocks): number {
  return shocks.overridePercents[asset.symbol] ?? (asset.isStable ? 0 : shocks.uniformPercent);
}

function applyShock(market: EnteredMarket, shocks: Shocks): EnteredMarket {
  const pricePercent = BigInt(100 + getShockPercent(market, shocks));
  return { ...market, price: (market.price * pricePercent) / 100n };
}

/** What the Comptroller would answer at the shocked prices. `positions` must be complete. */
export function simulateShocks(positions: MarketPosition[], shocks: Shocks): Simulation {
  const shockedMarkets = listEnteredMarkets(positions).map((market) => applyShock(market, shocks));
  const exposure = calculateExposure(shockedMarkets);
  const healthFactor = calculateHealthFactor(exposure);
  return {
    borrowLimitUsd: scaleDown(exposure.limitWei, MANTISSA_DECIMALS),
    debtUsd: scaleDown(exposure.debtWei, MANTISSA_DECIMALS),
    healthFactor,
    band: classifyHealth(healthFactor, positions),
  };
}
