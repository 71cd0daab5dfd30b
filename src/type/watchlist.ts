export interface WatchedAddress {
  id: string;
  /** Lowercase, 42 characters. */
  address: string;
  label: string | null;
  sortIndex: number;
  createdAt: string;
  lastFetchedAt: string | null;
}

export type AddressFields = Pick<WatchedAddress, 'address' | 'label'>;
