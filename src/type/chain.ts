export type FailureKind =
  | 'timeout'
  | 'unreachable'
  | 'rateLimited'
  | 'lagging'
  | 'refused'
  | 'malformed'
  | 'cancelled'
  | 'endpointUnknown'
  | 'internal';

/** Every method rejects with a `ReadError` when the endpoint fails. */
export interface ChainClient {
  chainId(): Promise<number>;
  blockNumber(): Promise<number>;
  /** Unix seconds. */
  blockTimestamp(block: number): Promise<number>;
  /**
   * Resolves to the hex result, or to null when the contract reverted.
   * Calls with a lower `priority` are sent first.
   */
  call(to: string, data: string, block: number, priority?: number): Promise<string | null>;
}

export interface ChainClientOptions {
  url: string;
  /** Aborting rejects every pending call and stops all further requests. */
  signal: AbortSignal;
  /** Defaults to true. */
  shouldRetry?: boolean;
  /** Called after each attempt that gained no answer, before any retry. */
  onAttemptFailed?: () => void;
}

export type ChainClientFactory = (options: ChainClientOptions) => ChainClient;
