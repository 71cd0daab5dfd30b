import { useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { discardUnreadableData, saveStoredData } from '../services/persistence';
import type { RecordKind, UnreadableRecord } from '../type/storage';
import { Banner } from './Banner';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

const RECORD_NAMES: Record<RecordKind, string> = {
  watchlist: 'watchlist',
  selection: 'selected address',
  settings: 'settings',
  snapshot: 'saved figures',
};

function UnreadableDataBanner({ records }: { records: UnreadableRecord[] }): ReactNode {
  const dispatch = useAppDispatch();
  const isEndpointUnknown = useAppSelector((state) => state.settings.rpcUrl === null);
  const [isConfirming, setIsConfirming] = useState(false);
  const names = [...new Set(records.map((record) => RECORD_NAMES[record.kind]))].join(', ');
  const title = records.some((record) => record.reason === 'newerFormat')
    ? 'Some data was saved by a newer version. Update Plimsoll to open it.'
    : 'Some saved data can’t be read';
  const endpointNote = isEndpointUnknown ? ' Plimsoll will use the default endpoint.' : '';

  return (
    <Banner
      tone="red"
      title={title}
      detail={`Affected: ${names}. It has been left untouched, so changes to it are not being saved.`}
    >
      <Button label="Discard unreadable data" tone="red" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard unreadable data?"
        message={`What you see now is kept, and the rest is erased for good.${endpointNote}`}
        confirmLabel="Discard"
        onConfirm={() => dispatch(discardUnreadableData())}
        onClose={() => setIsConfirming(false)}
      />
    </Banner>
  );
}

export function StorageBanners(): ReactNode {
  const dispatch = useAppDispatch();
  const { unreadableRecords, hasWriteFailed } = useAppSelector((state) => state.storage);
  return (
    <>
      {unreadableRecords.length > 0 && <UnreadableDataBanner records={unreadableRecords} />}
      {hasWriteFailed && (
        <Banner
          tone="red"
          title="Couldn’t save to this device"
          detail="Your latest changes will be lost when Plimsoll closes. Free some space, then save again."
        >
          <Button label="Save again" tone="red" onPress={() => dispatch(saveStoredData())} />
        </Banner>
      )}
    </>
  );
}
