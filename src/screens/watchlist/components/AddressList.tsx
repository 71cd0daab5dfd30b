import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { shallowEqual } from 'react-redux';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { ListRefreshControl } from '../../../components/PullToRefresh';
import { StorageBanners } from '../../../components/StorageBanners';
import { SPACING } from '../../../constants/layout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { moveAddress } from '../../../services/actions';
import { refreshAllAddresses } from '../../../services/refresh';
import { selectAddressIds } from '../../../services/selectors';
import { deleteAddress } from '../../../services/watchlist';
import { selectIsOffline, selectOldestDataTimeMs } from '../../../store/selectors';
import type { WatchedAddress } from '../../../type/watchlist';
import { getAddressName } from '../../../utils/names';
import { PLATFORM_LIST_PROPS } from '../dragProps';
import { DRAG_HANDLE_WIDTH, styles } from '../watchlistStyles';
import { AddressRow } from './AddressRow';

/** Only the handle starts a drag, so dragging does not compete with swiping or scrolling. */
const DRAG_HIT_SLOP = { right: 0, width: DRAG_HANDLE_WIDTH + SPACING.gutter };

/** In screens. Each mounted row holds gesture handlers and re-renders at every refresh. */
const WINDOW_SIZE = 7;

function ListOfflineBanner(): ReactNode {
  const dataTimeMs = useAppSelector(selectOldestDataTimeMs);
  return <OfflineBanner dataTimeMs={dataTimeMs} />;
}

function ListBanners(): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <View style={styles.banners}>
      <StorageBanners />
      {isOffline && <ListOfflineBanner />}
    </View>
  );
}

export function AddressList(): ReactNode {
  const dispatch = useAppDispatch();
  const addressIds = useAppSelector(selectAddressIds, shallowEqual);
  const pullState = usePullToRefresh(() => dispatch(refreshAllAddresses()));
  const [isDragging, setIsDragging] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  // Kept after the dialog closes, so that its text does not change while it fades out.
  const [entryToDelete, setEntryToDelete] = useState<WatchedAddress | null>(null);

  const requestDelete = useCallback((entry: WatchedAddress): void => {
    setEntryToDelete(entry);
    setIsConfirming(true);
  }, []);

  const renderRow = useCallback(
    ({ item, drag }: RenderItemParams<string>): ReactNode => (
      <AddressRow addressId={item} onDragStart={drag} onDelete={requestDelete} />
    ),
    [requestDelete],
  );

  return (
    <>
      <DraggableFlatList
        {...PLATFORM_LIST_PROPS}
        testID="watchlist"
        data={addressIds}
        keyExtractor={(id) => id}
        renderItem={renderRow}
        ListHeaderComponent={ListBanners}
        windowSize={WINDOW_SIZE}
        dragHitSlop={DRAG_HIT_SLOP}
        onDragBegin={() => setIsDragging(true)}
        onDragEnd={({ from, to }) => {
          setIsDragging(false);
          const id = addressIds[from];
          if (id) dispatch(moveAddress({ id, offset: to - from }));
        }}
        refreshControl={<ListRefreshControl {...pullState} enabled={!isDragging} />}
        containerStyle={styles.list}
        contentContainerStyle={styles.listContent}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this address?"
        message={`${entryToDelete && getAddressName(entryToDelete)} will be removed from your watchlist. Nothing changes on the chain.`}
        confirmLabel="Delete"
        onConfirm={() => entryToDelete && dispatch(deleteAddress(entryToDelete.id))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
