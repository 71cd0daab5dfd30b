import { getShockPercent, type Asset, type Shocks } from '../../risk/simulateShocks';

export const NO_SHOCKS: Shocks = { uniformPercent: 0, overridePercents: {} };

export type ShockAction =
  | { type: 'setUniform'; percent: number }
  | { type: 'setOverride'; symbol: string; percent: number }
  | { type: 'toggleOverride'; asset: Asset }
  | { type: 'reset' };

function toggleOverride(shocks: Shocks, asset: Asset): Shocks {
  const overridePercents = { ...shocks.overridePercents };
  if (asset.symbol in overridePercents) delete overridePercents[asset.symbol];
  // A new override starts at the asset's current shock, so enabling it changes no result.
  else overridePercents[asset.symbol] = getShockPercent(asset, shocks);
  return { ...shocks, overridePercents };
}

export function shocksReducer(shocks: Shocks, action: ShockAction): Shocks {
  switch (action.type) {
    case 'setUniform':
      return { ...shocks, uniformPercent: action.percent };
    case 'setOverride':
      return {
        ...shocks,
        overridePercents: { ...shocks.overridePercents, [action.symbol]: action.percent },
      };
    case 'toggleOverride':
      return toggleOverride(shocks, action.asset);
    case 'reset':
      return NO_SHOCKS;
  }
}
