import type { ReactNode } from 'react';

import { HoldingsDonut } from '../../components/charts/HoldingsDonut';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { HoldingRow } from '../../components/position/HoldingRow';
import { PositionScreen } from '../../components/position/PositionScreen';
import { DeprecatedDebtNote, describeDeprecatedDebts } from '../../components/position/RiskNotes';
import { usePalette } from '../../context/PaletteContext';
import { calculateShare, listHoldings } from '../../risk/holdings';
import type { SnapshotProps } from '../../type/snapshot';

function BorrowContent({ snapshot }: SnapshotProps): ReactNode {
  const warningColor = usePalette().tones.red.accent;
  const debts = listHoldings(snapshot.positions, 'borrow');
  if (debts.length === 0) {
    return (
      <EmptyState
        icon="arrow-down-circle-outline"
        title="No active borrows"
        help="Anything this address borrows from Compound v2 will appear here."
      />
    );
  }
  return (
    <Columns
      first={debts.map((debt) => (
        <HoldingRow
          key={debt.position.cTokenAddress}
          holding={debt}
          barLabel="Share of debt"
          barRatio={calculateShare(debt, snapshot.totalBorrowUsd)}
          accessibilityDetail={describeDeprecatedDebts([debt.position])}
        >
          <DeprecatedDebtNote positions={[debt.position]} color={warningColor} />
        </HoldingRow>
      ))}
      second={
        <HoldingsDonut
          title="Borrow composition"
          holdings={debts}
          totalLabel="Borrowed"
          totalUsd={snapshot.totalBorrowUsd}
          testID="composition-chart"
        />
      }
    />
  );
}

export function BorrowScreen(): ReactNode {
  return <PositionScreen title="Borrow" skeletonLayout="rows" Content={BorrowContent} />;
}
