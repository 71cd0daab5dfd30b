import type { FailureKind } from './chain';
import type { Settings } from './settings';
import type { PositionSnapshot } from './snapshot';
import type { UnreadableRecord } from './storage';
import type { WatchedAddress } from './watchlist';

export interface FetchState {
  status: 'idle' | 'loading' | 'ready' | 'stale' | 'error';
  /** The last failure. It is kept during the next attempt, so its warning does not flicker. */
  failure: FailureKind | null;
  errorMessage: string | null;
}

export interface RootState {
  watchlist: {
    /** In display order. */
    addresses: WatchedAddress[];
    selectedId: string | null;
  };
  snapshots: Record<string, PositionSnapshot>;
  refresh: {
    fetchStates: Record<string, FetchState>;
    /** A request failed while the system reported no connection. */
    isDeviceOffline: boolean;
    /** The latest read, of any address, got no HTTP response. */
    isEndpointUnreachable: boolean;
  };
  settings: Settings;
  storage: {
    isLoaded: boolean;
    unreadableRecords: UnreadableRecord[];
    hasWriteFailed: boolean;
  };
  toast: { message: string } | null;
}
