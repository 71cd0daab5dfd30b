export type RefreshMinutes = 0 | 1 | 5 | 15;

export interface Settings {
  /** Null while the stored URL is unreadable. Using the default would change operator unasked. */
  rpcUrl: string | null;
  refreshMinutes: RefreshMinutes;
}

export type DocumentName = 'privacy' | 'support';
