import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { HealthHero } from '../../components/position/HealthHero';
import { PositionScreen } from '../../components/position/PositionScreen';
import type { SnapshotProps } from '../../type/snapshot';
import { CompCard } from './components/CompCard';
import { Simulator } from './components/Simulator';

function RiskContent({ snapshot }: SnapshotProps): ReactNode {
  return (
    <>
      <HealthHero snapshot={snapshot} />
      <CompCard snapshot={snapshot} />
      {snapshot.incompleteReason === null ? (
        <Simulator snapshot={snapshot} />
      ) : (
        <EmptyState
          icon="speedometer-outline"
          tone="neutral"
          title="The simulator is off"
          help="It needs a complete position. It comes back as soon as a refresh gives one."
        />
      )}
    </>
  );
}

export function RiskScreen(): ReactNode {
  return <PositionScreen title="COMP & Risk" skeletonLayout="rows" Content={RiskContent} />;
}
