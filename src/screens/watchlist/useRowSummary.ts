import { describeDeprecatedDebts } from '../../components/position/RiskNotes';
import { useClockValue } from '../../hooks/useClockValue';
import { useAppSelector } from '../../hooks/useStore';
import { getLiveBand } from '../../risk/health';
import { calculateNetPositionUsd, isEmptyPosition, listSkippedMarkets } from '../../risk/holdings';
import { assessUnbookedInterest } from '../../risk/unbookedInterest';
import { selectFetchState, selectIsLoading } from '../../services/selectors';
import type { HealthBand, PositionSnapshot } from '../../type/snapshot';
import { formatHealthFactor, formatLiveHealthFactor, formatUsd } from '../../utils/format';
import { formatAge, isSnapshotStale } from '../../utils/snapshotAge';

interface RowFigures {
  healthFactor: string;
  band: HealthBand | null;
  netCaption: string;
  netPosition: string;
  riskWarning: string | null;
}

export interface RowSummary {
  figures: RowFigures | null;
  status: string;
  flags: string[];
}

/** Explains a liquidation risk that the health factor alone does not show. */
function describeHiddenRisk(snapshot: PositionSnapshot): string | null {
  const interest = assessUnbookedInterest(snapshot);
  const interestWarning =
    interest.kind === 'liquidatable'
      ? `Open to liquidation: ${formatHealthFactor(interest.healthFactor)} with interest not yet booked.`
      : null;
  return describeDeprecatedDebts(snapshot.positions) ?? interestWarning;
}

function buildFigures(snapshot: PositionSnapshot): RowFigures {
  return {
    healthFactor: formatLiveHealthFactor(snapshot),
    band: getLiveBand(snapshot),
    netCaption: isEmptyPosition(snapshot.positions) ? 'No positions' : 'Net position',
    netPosition: formatUsd(calculateNetPositionUsd(snapshot)),
    riskWarning: describeHiddenRisk(snapshot),
  };
}

export function useRowSummary(addressId: string): RowSummary {
  const snapshot = useAppSelector((state) => state.snapshots[addressId]);
  const isFirstRead = useAppSelector((state) => !snapshot && selectIsLoading(state, addressId));
  const hasFailed = useAppSelector((state) => selectFetchState(state, addressId).failure !== null);
  const ageText = useClockValue((nowMs) => snapshot && formatAge(snapshot, nowMs));
  const isStale = useClockValue((nowMs) => snapshot && isSnapshotStale(snapshot, nowMs));

  const flags: string[] = [];
  if (isStale) flags.push('Stale');
  if (hasFailed) flags.push('Refresh failed');
  if (!snapshot) return { figures: null, status: isFirstRead ? 'Reading…' : 'Not read yet', flags };

  if (listSkippedMarkets(snapshot.positions).length > 0) flags.push('Some markets unavailable');
  return { figures: buildFigures(snapshot), status: `Updated ${ageText}`, flags };
}
