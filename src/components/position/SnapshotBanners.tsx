import type { ReactNode } from 'react';

import { useClockValue } from '../../hooks/useClockValue';
import { useAppSelector } from '../../hooks/useStore';
import { listSkippedMarkets } from '../../risk/holdings';
import { selectFetchState } from '../../services/selectors';
import { selectIsOffline } from '../../store/selectors';
import type { SnapshotProps } from '../../type/snapshot';
import { joinMarketNames } from '../../utils/names';
import { formatDateTime, getDataTimeMs, isSnapshotStale } from '../../utils/snapshotAge';
import { Banner } from '../Banner';
import { OfflineBanner } from '../OfflineBanner';

const LAGGING_ENDPOINT_HELP = 'The endpoint was behind the chain. You can try another in Settings.';

function FreshnessBanner({ snapshot }: SnapshotProps): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  const { errorMessage } = useAppSelector((state) => selectFetchState(state, snapshot.addressId));
  const isStale = useClockValue((nowMs) => isSnapshotStale(snapshot, nowMs));
  const dataTimeMs = getDataTimeMs(snapshot);

  if (isOffline) return <OfflineBanner dataTimeMs={dataTimeMs} />;
  if (!isStale && errorMessage === null) return null;

  const wasStaleWhenRead = isSnapshotStale(snapshot, Date.parse(snapshot.fetchedAt));
  return (
    <Banner
      icon="time-outline"
      title={`${isStale ? 'Stale' : 'Not refreshed'} — showing data from ${formatDateTime(dataTimeMs)}`}
      detail={errorMessage ?? (wasStaleWhenRead ? LAGGING_ENDPOINT_HELP : null)}
    />
  );
}

export function SnapshotBanners({ snapshot }: SnapshotProps): ReactNode {
  const skippedMarkets = listSkippedMarkets(snapshot.positions);
  return (
    <>
      <FreshnessBanner snapshot={snapshot} />
      {snapshot.incompleteReason === 'mismatch' && (
        <Banner
          title="These figures may be wrong"
          detail="They failed the check against Compound’s own."
        />
      )}
      {skippedMarkets.length > 0 && (
        <Banner
          title="Some markets unavailable"
          detail={`Left out of the totals: ${joinMarketNames(skippedMarkets)}.`}
        />
      )}
    </>
  );
}
