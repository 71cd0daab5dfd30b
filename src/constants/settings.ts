import type { Settings } from '../type/settings';

export const DEFAULT_RPC_URL = 'https://ethereum-rpc.publicnode.com';

export const REFRESH_MINUTE_OPTIONS = [0, 1, 5, 15] as const;

export const DEFAULT_SETTINGS: Settings = { rpcUrl: DEFAULT_RPC_URL, refreshMinutes: 1 };
