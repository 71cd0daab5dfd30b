import { useMemo, useReducer, type ReactNode } from 'react';

import { Columns } from '../../../components/Columns';
import { analyzeLiquidation } from '../../../risk/liquidation';
import type { SnapshotProps } from '../../../type/snapshot';
import { NO_SHOCKS, shocksReducer } from '../shocksReducer';
import { LiquidationCard } from './LiquidationCard';
import { OverrideList } from './OverrideList';
import { StressCard } from './StressCard';

export function Simulator({ snapshot }: SnapshotProps): ReactNode {
  const [shocks, dispatchShock] = useReducer(shocksReducer, NO_SHOCKS);
  const analysis = useMemo(() => analyzeLiquidation(snapshot), [snapshot]);
  const hasOverrides = Object.keys(shocks.overridePercents).length > 0;

  return (
    <Columns
      first={
        <StressCard snapshot={snapshot} shocks={shocks} dispatchShock={dispatchShock}>
          {analysis.assets.length > 0 && (
            <OverrideList
              assets={analysis.assets}
              overridePercents={shocks.overridePercents}
              dispatchShock={dispatchShock}
            />
          )}
        </StressCard>
      }
      second={<LiquidationCard analysis={analysis} hasOverrides={hasOverrides} />}
    />
  );
}
