import type { PositionSnapshot } from '../type/snapshot';
import { Decimal, type DecimalValue } from '../utils/decimal';
import {
  calculateExposure,
  listEnteredMarkets,
  type EnteredMarket,
  type Exposure,
} from './exposure';
import { getLiveBand } from './health';
import { calculatePriceUsd } from './marketFigures';
import type { Asset } from './simulateShocks';

/** The price move at which the health factor is 1. */
export interface Threshold {
  /** A fraction: −0.25 is a fall of 25%. */
  shock: DecimalValue;
  /** The side of the threshold on which the position is liquidatable. */
  direction: 'below' | 'above';
}

export interface AssetThreshold extends Threshold {
  symbol: string;
  priceUsd: DecimalValue;
}

export interface AssetRisk extends Asset {
  livePriceUsd: DecimalValue;
  /** Null when no move of this asset alone reaches liquidation. */
  threshold: AssetThreshold | null;
}

export interface LiquidationAnalysis {
  /** When true, every threshold is null. */
  isAlreadyLiquidatable: boolean;
  /** For one move of all non-stable prices together. */
  uniformThreshold: Threshold | null;
  assets: AssetRisk[];
  nearestAssetThreshold: AssetThreshold | null;
}

/** Solves limit = debt for one multiplier on the prices of `movingMarkets`. */
export function findThreshold(total: Exposure, movingMarkets: EnteredMarket[]): Threshold | null {
  const moving = calculateExposure(movingMarkets);
  const movingSurplusWei = moving.limitWei - moving.debtWei;
  if (total.debtWei === 0n || movingSurplusWei === 0n) return null;

  const shock = new Decimal(total.debtWei - total.limitWei).dividedBy(movingSurplusWei);
  if (shock.isLessThanOrEqualTo(-1)) return null;
  return { shock, direction: movingSurplusWei > 0n ? 'below' : 'above' };
}

/** Returns one market for each asset that is supplied or owed. */
function listDistinctAssets(markets: EnteredMarket[]): EnteredMarket[] {
  const heldMarkets = markets.filter(
    (market) => market.cTokenBalance > 0n || market.borrowBalance > 0n,
  );
  return [...new Map(heldMarkets.map((market) => [market.symbol, market])).values()];
}

function findNearestThreshold(assets: AssetRisk[]): AssetThreshold | null {
  const thresholds = assets.flatMap((asset) => asset.threshold ?? []);
  thresholds.sort((left, right) => left.shock.abs().comparedTo(right.shock.abs()) ?? 0);
  return thresholds[0] ?? null;
}

/** Works from live prices, so simulated shocks do not affect it. `snapshot` must be complete. */
export function analyzeLiquidation(snapshot: PositionSnapshot): LiquidationAnalysis {
  const markets = listEnteredMarkets(snapshot.positions);
  const total = calculateExposure(markets);
  const isAlreadyLiquidatable = getLiveBand(snapshot) === 'liquidatable';
  const findThresholdFor = (isMoving: (market: EnteredMarket) => boolean): Threshold | null =>
    isAlreadyLiquidatable ? null : findThreshold(total, markets.filter(isMoving));

  const assets = listDistinctAssets(markets).map((asset): AssetRisk => {
    const { symbol, isStable } = asset;
    const livePriceUsd = calculatePriceUsd(asset.price, asset.underlyingDecimals);
    const threshold = findThresholdFor((market) => market.symbol === symbol);
    if (!threshold) return { symbol, isStable, livePriceUsd, threshold: null };

    const priceUsd = livePriceUsd.times(threshold.shock.plus(1));
    return { symbol, isStable, livePriceUsd, threshold: { ...threshold, symbol, priceUsd } };
  });

  return {
    isAlreadyLiquidatable,
    uniformThreshold: findThresholdFor((market) => !market.isStable),
    assets,
    nearestAssetThreshold: findNearestThreshold(assets),
  };
}
