import type { ReactNode } from 'react';

import { HoldingsDonut } from '../../components/charts/HoldingsDonut';
import { EmptyState } from '../../components/EmptyState';
import { HealthHero } from '../../components/position/HealthHero';
import { PositionScreen } from '../../components/position/PositionScreen';
import { StatTile, TileGrid } from '../../components/StatTile';
import { isEmptyPosition, listHoldings } from '../../risk/holdings';
import type { SnapshotProps } from '../../type/snapshot';
import { formatAccountUtilization, formatApy, formatUsdNumber } from '../../utils/format';

function OverviewContent({ snapshot }: SnapshotProps): ReactNode {
  const supplies = listHoldings(snapshot.positions, 'supply');
  return (
    <>
      {isEmptyPosition(snapshot.positions) && (
        <EmptyState
          icon="search-outline"
          title="This address has no Compound v2 positions"
          help="A loan held through a smart wallet has its own address. Compound III is not shown."
        />
      )}
      <HealthHero snapshot={snapshot} />
      <TileGrid>
        <StatTile
          icon="arrow-up-circle-outline"
          label="Total Supplied"
          value={formatUsdNumber(snapshot.totalSupplyUsd)}
          caption="USD"
          testID="total-supplied"
        />
        <StatTile
          icon="arrow-down-circle-outline"
          label="Total Borrowed"
          value={formatUsdNumber(snapshot.totalBorrowUsd)}
          caption="USD"
          testID="total-borrowed"
        />
        <StatTile
          icon="flag-outline"
          label="Borrow Limit"
          value={formatUsdNumber(snapshot.borrowLimitUsd)}
          caption="USD"
          testID="borrow-limit"
        />
        <StatTile
          icon="speedometer-outline"
          label="Utilization"
          value={formatAccountUtilization(snapshot.utilization)}
          caption="of the limit"
          testID="utilization"
        />
        <StatTile
          icon="trending-up-outline"
          label="Net APY"
          value={formatApy(snapshot.netApy)}
          caption="at current rates"
          testID="net-apy"
        />
      </TileGrid>
      {supplies.length > 0 && (
        <HoldingsDonut
          title="Allocation"
          holdings={supplies}
          totalLabel="Supplied"
          totalUsd={snapshot.totalSupplyUsd}
          testID="allocation-chart"
        />
      )}
    </>
  );
}

export function OverviewScreen(): ReactNode {
  return <PositionScreen title="Overview" skeletonLayout="tiles" Content={OverviewContent} />;
}
