import type { ReactNode } from 'react';

import { BarChart, type BarItem } from '../../../components/charts/BarChart';
import { getMarketSeries } from '../../../components/charts/series';
import { sumYearlyInterestUsd } from '../../../risk/apy';
import type { Holding } from '../../../risk/holdings';
import { formatApy, formatUsd } from '../../../utils/format';

/** The scale spans at least 1%, so that an APY shown as 0.00% never fills the chart. */
const MIN_SCALE_APY = 0.01;

function describeEarnings(supply: Holding): string {
  const earningsUsd = sumYearlyInterestUsd([supply]);
  return earningsUsd === null
    ? 'The earnings can’t be worked out at this block.'
    : `Earns ${formatUsd(earningsUsd)} a year at this rate.`;
}

export function ApyChart({ supplies }: { supplies: Holding[] }): ReactNode {
  const scaleApy = Math.max(MIN_SCALE_APY, ...supplies.map((supply) => Number(supply.apy)));
  const items = supplies.map((supply): BarItem => ({
    ...getMarketSeries(supply.position.cTokenAddress),
    fraction: Number(supply.apy) / scaleApy,
    valueText: formatApy(supply.apy),
    detail: describeEarnings(supply),
  }));
  const caption = supplies.every((supply) => supply.apy === '0')
    ? 'These markets pay suppliers no interest at this block.'
    : 'Tap a bar to see what it earns.';
  return <BarChart title="APY by asset" caption={caption} items={items} testID="apy-chart" />;
}
