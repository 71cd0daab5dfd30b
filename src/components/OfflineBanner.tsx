import type { ReactNode } from 'react';

import { useAppSelector } from '../hooks/useStore';
import { formatDateTime } from '../utils/snapshotAge';
import { Banner } from './Banner';

const ENDPOINT_HELP =
  'The endpoint can’t be reached. Check your connection, or try another in Settings.';

export function OfflineBanner({ dataTimeMs }: { dataTimeMs: number | null }): ReactNode {
  const isDeviceOffline = useAppSelector((state) => state.refresh.isDeviceOffline);
  const title =
    dataTimeMs === null
      ? 'Offline — no figures yet'
      : `Offline — showing data from ${formatDateTime(dataTimeMs)}`;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={title}
      detail={isDeviceOffline ? null : ENDPOINT_HELP}
    />
  );
}
