import { buildSnapshot } from '../risk/buildSnapshot';
import type { ChainClientFactory, ChainClientOptions, FailureKind } from '../type/chain';
import type { PositionSnapshot } from '../type/snapshot';
import { hashText } from '../utils/hashText';
import { getFailureKind } from '../utils/ReadError';
import { pinBlock, type PinnedBlock } from './pinBlock';
import { readAccount } from './readAccount';

/** Nodes prune old state, so the work at one block is capped. */
const PIN_LIFETIME_MS = 60_000;
/** One pass without progress is tolerated: the app may have been suspended during it. */
const MAX_STALLED_PASS_COUNT = 2;
const ENDPOINT_HASH_LENGTH = 8;

export interface SnapshotRequest {
  addressId: string;
  address: string;
  previousSnapshot?: PositionSnapshot;
}

interface ReadOptions {
  createClient: ChainClientFactory;
  clientOptions: ChainClientOptions;
  /** In priority order. */
  requests: SnapshotRequest[];
  onSnapshot: (snapshot: PositionSnapshot) => void;
  onFailure: (addressId: string, failure: FailureKind) => void;
}

interface ReadContext extends ReadOptions {
  endpointHash: string;
  /** Requests with no result yet, in priority order. */
  pendingRequests: Set<SnapshotRequest>;
  /** Requests that have disagreed with the Comptroller once. */
  mismatchedRequests: Set<SnapshotRequest>;
}

function failRequest(context: ReadContext, request: SnapshotRequest, failure: FailureKind): void {
  // After a cancellation the request stays pending, for the next block if the pin expired.
  if (failure === 'cancelled' || context.clientOptions.signal.aborted) return;
  context.pendingRequests.delete(request);
  context.onFailure(request.addressId, failure);
}

function failPendingRequests(context: ReadContext, failure: FailureKind): void {
  [...context.pendingRequests].forEach((request) => failRequest(context, request, failure));
}

async function readRequest(
  context: ReadContext,
  block: PinnedBlock,
  request: SnapshotRequest,
  priority: number,
): Promise<void> {
  const reading = await readAccount(block, { ...request, priority });
  if (context.clientOptions.signal.aborted) return;

  const snapshot = buildSnapshot(reading, {
    addressId: request.addressId,
    fetchedAt: new Date().toISOString(),
    endpointHash: context.endpointHash,
  });
  // A reorg can put two blocks behind one number, so a first mismatch is read again.
  if (snapshot.incompleteReason === 'mismatch' && !context.mismatchedRequests.has(request)) {
    context.mismatchedRequests.add(request);
    return;
  }
  context.pendingRequests.delete(request);
  context.onSnapshot(snapshot);
}

async function readAtFreshBlock(context: ReadContext): Promise<void> {
  const pass = new AbortController();
  const signal = AbortSignal.any([context.clientOptions.signal, pass.signal]);
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  try {
    const block = await pinBlock(context.createClient({ ...context.clientOptions, signal }));
    expiryTimer = setTimeout(() => pass.abort(), PIN_LIFETIME_MS);
    await Promise.all(
      [...context.pendingRequests].map((request, priority) =>
        readRequest(context, block, request, priority).catch((error: unknown) =>
          failRequest(context, request, getFailureKind(error)),
        ),
      ),
    );
  } catch (error) {
    failPendingRequests(context, getFailureKind(error));
  } finally {
    clearTimeout(expiryTimer);
    // Drops unused prefetches and the remaining calls of failed addresses.
    pass.abort();
  }
}

/**
 * Reads each address at a single block and reports it as soon as it completes.
 * Every request gets exactly one callback, unless the signal aborts first.
 */
export async function readSnapshots(options: ReadOptions): Promise<void> {
  const { url, signal } = options.clientOptions;
  const pendingRequests = new Set(options.requests);
  const context: ReadContext = {
    ...options,
    endpointHash: hashText(url).slice(0, ENDPOINT_HASH_LENGTH),
    pendingRequests,
    mismatchedRequests: new Set(),
  };

  let stalledPassCount = 0;
  while (pendingRequests.size > 0 && !signal.aborted) {
    const pendingCount = pendingRequests.size;
    await readAtFreshBlock(context);
    stalledPassCount = pendingRequests.size < pendingCount ? 0 : stalledPassCount + 1;
    if (stalledPassCount === MAX_STALLED_PASS_COUNT) failPendingRequests(context, 'timeout');
  }
}
