import { MARKET_COLORS, UNKNOWN_MARKET_COLOR } from '../../constants/palette';
import { getMarketName } from '../../utils/names';

export interface Series {
  key: string;
  name: string;
  color: string;
}

export function getMarketSeries(cTokenAddress: string): Series {
  const name = getMarketName(cTokenAddress);
  return { key: cTokenAddress, name, color: MARKET_COLORS[name] ?? UNKNOWN_MARKET_COLOR };
}
