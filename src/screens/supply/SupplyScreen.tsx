import type { ReactNode } from 'react';

import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { PositionScreen } from '../../components/position/PositionScreen';
import { listHoldings } from '../../risk/holdings';
import type { SnapshotProps } from '../../type/snapshot';
import { ApyChart } from './components/ApyChart';
import { SupplyRow } from './components/SupplyRow';
import { UtilizationChart } from './components/UtilizationChart';

function SupplyContent({ snapshot }: SnapshotProps): ReactNode {
  const supplies = listHoldings(snapshot.positions, 'supply');
  if (supplies.length === 0) {
    return (
      <EmptyState
        icon="arrow-up-circle-outline"
        title="No supplied assets"
        help="Anything this address supplies to Compound v2 will appear here."
      />
    );
  }
  return (
    <Columns
      first={supplies.map((supply) => (
        <SupplyRow key={supply.position.cTokenAddress} snapshot={snapshot} supply={supply} />
      ))}
      second={
        <>
          <ApyChart supplies={supplies} />
          <UtilizationChart snapshot={snapshot} supplies={supplies} />
        </>
      }
    />
  );
}

export function SupplyScreen(): ReactNode {
  return <PositionScreen title="Supply" skeletonLayout="rows" Content={SupplyContent} />;
}
