import type { ReactNode } from 'react';

import { BarChart, type BarItem } from '../../../components/charts/BarChart';
import { getMarketSeries } from '../../../components/charts/series';
import type { Holding } from '../../../risk/holdings';
import { calculateMarketUtilization, findMarketInfo } from '../../../risk/marketFigures';
import type { IntegerString, MarketPosition } from '../../../type/market';
import type { PositionSnapshot, SnapshotProps } from '../../../type/snapshot';
import { scaleDown } from '../../../utils/decimal';
import { DASH, formatPercent, formatTokenAmount } from '../../../utils/format';

function formatRawAmount(position: MarketPosition, rawAmount?: IntegerString | null): string {
  if (!rawAmount || position.underlyingDecimals === null) return DASH;
  return formatTokenAmount(scaleDown(rawAmount, position.underlyingDecimals), position.symbol);
}

function buildItem(snapshot: PositionSnapshot, position: MarketPosition): BarItem {
  const market = findMarketInfo(snapshot, position.cTokenAddress);
  const utilization = calculateMarketUtilization(market);
  return {
    ...getMarketSeries(position.cTokenAddress),
    fraction: utilization?.toNumber() ?? 0,
    valueText: formatPercent(utilization),
    detail: `Lent out: ${formatRawAmount(position, market?.totalBorrows)}\nCash left: ${formatRawAmount(position, market?.cash)}`,
  };
}

export function UtilizationChart({
  snapshot,
  supplies,
}: SnapshotProps & { supplies: Holding[] }): ReactNode {
  return (
    <BarChart
      title="Capital utilization"
      caption="How much of each market is lent out. Tap a bar for the amounts."
      items={supplies.map((supply) => buildItem(snapshot, supply.position))}
      testID="utilization-chart"
    />
  );
}
