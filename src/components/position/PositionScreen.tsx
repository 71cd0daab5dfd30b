import { useNavigation } from '@react-navigation/native';
import { useMemo, type ComponentType, type ReactNode } from 'react';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { refreshAddresses } from '../../services/refresh';
import { selectActiveAddress, selectFetchState } from '../../services/selectors';
import type { StackNavigation } from '../../type/navigation';
import type { SnapshotProps } from '../../type/snapshot';
import type { WatchedAddress } from '../../type/watchlist';
import { getAddressName } from '../../utils/names';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { RefreshButton } from '../RefreshButton';
import { Screen } from '../Screen';
import { ScrollPage } from '../ScrollPage';
import { Skeleton, type SkeletonLayout } from '../Skeleton';
import { StorageBanners } from '../StorageBanners';
import { SnapshotBanners } from './SnapshotBanners';

interface Props {
  title: string;
  exitAction?: 'back';
  skeletonLayout: SkeletonLayout;
  Content: ComponentType<SnapshotProps>;
}

function SelectAddressPrompt(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  return (
    <EmptyState
      icon="eye-outline"
      title="Select an address"
      help="Choose one on the Watchlist to see its position here."
    >
      <Button
        label="Go to Watchlist"
        onPress={() => navigation.popTo('Tabs', { screen: 'Watchlist' })}
      />
    </EmptyState>
  );
}

function ReadFailure(props: { errorMessage: string | null; onRetry: () => void }): ReactNode {
  const isDeviceOffline = useAppSelector((state) => state.refresh.isDeviceOffline);
  const endpointHelp = props.errorMessage
    ? `${props.errorMessage} You can try another endpoint in Settings.`
    : 'This address hasn’t been read yet.';
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="red"
      title="No figures yet"
      help={isDeviceOffline ? 'You’re offline. Connect to read this address.' : endpointHelp}
    >
      <Button label="Try again" icon="refresh" onPress={props.onRetry} />
    </EmptyState>
  );
}

function ActivePosition(props: Props & { entry: WatchedAddress }): ReactNode {
  const { entry, skeletonLayout, Content, ...screenProps } = props;
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector((state) => state.snapshots[entry.id]);
  const { status, errorMessage } = useAppSelector((state) => selectFetchState(state, entry.id));
  const isLoading = status === 'loading';
  const refreshPosition = (): Promise<void> => dispatch(refreshAddresses([entry.id]));
  const pullState = usePullToRefresh(refreshPosition);
  // Every visited tab stays mounted, and the start of a refresh changes none of their figures.
  const content = useMemo(() => snapshot && <Content snapshot={snapshot} />, [Content, snapshot]);

  return (
    <Screen
      {...screenProps}
      subtitle={getAddressName(entry)}
      headerAction={<RefreshButton isBusy={isLoading} onPress={refreshPosition} />}
    >
      <ScrollPage pullState={pullState}>
        <StorageBanners />
        {snapshot && <SnapshotBanners snapshot={snapshot} />}
        {content}
        {!snapshot && isLoading && <Skeleton layout={skeletonLayout} />}
        {!snapshot && !isLoading && (
          <ReadFailure errorMessage={errorMessage} onRetry={refreshPosition} />
        )}
      </ScrollPage>
    </Screen>
  );
}

/** The frame of every screen that shows the selected address. */
export function PositionScreen(props: Props): ReactNode {
  const entry = useAppSelector(selectActiveAddress);
  // The key resets scroll position, chart selections and simulated shocks for another address.
  if (entry) return <ActivePosition key={entry.address} {...props} entry={entry} />;
  return (
    <Screen title={props.title} exitAction={props.exitAction}>
      <ScrollPage>
        <SelectAddressPrompt />
      </ScrollPage>
    </Screen>
  );
}
