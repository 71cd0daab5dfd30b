import type { ChainClientOptions, FailureKind } from '../type/chain';
import { ReadError } from '../utils/ReadError';
import type { BatchPolicy } from './BatchPolicy';
import type { RpcAnswer, RpcCall } from './rpcCall';
import { sendBatch } from './sendBatch';

const RETRIES = [
  { delayMs: 1000, batchSize: 6 },
  { delayMs: 3000, batchSize: 3 },
];

/** These would affect any call. Other failures may be specific to the calls that were sent. */
const ENDPOINT_WIDE_FAILURES: FailureKind[] = ['timeout', 'unreachable', 'rateLimited'];
const SIZE_INDEPENDENT_FAILURES: FailureKind[] = ['timeout', 'lagging'];

interface PendingCall extends RpcCall {
  priority: number;
  resolve: (answer: RpcAnswer) => void;
  reject: (error: unknown) => void;
}

interface FailedBatch {
  failure: FailureKind;
  sentCount: number;
  unansweredCalls: PendingCall[];
}

function waitMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Sends queued calls in rounds of concurrent batches, and resends only the unanswered ones. */
export class CallQueue {
  private readonly options: ChainClientOptions;
  private readonly policy: BatchPolicy;
  private readonly pendingCalls = new Set<PendingCall>();
  private isDraining = false;
  private retryCount = 0;

  constructor(options: ChainClientOptions, policy: BatchPolicy) {
    this.options = options;
    this.policy = policy;
    options.signal.addEventListener('abort', () => this.cancelPendingCalls());
  }

  enqueueCall(call: RpcCall, priority = 0): Promise<RpcAnswer> {
    return new Promise((resolve, reject) => {
      this.pendingCalls.add({ ...call, priority, resolve, reject });
      if (this.options.signal.aborted) this.cancelPendingCalls();
      else if (!this.isDraining) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    try {
      while (this.pendingCalls.size > 0) {
        // Yields a macrotask so that calls made together, or prompted by the last round, are batched.
        await waitMs(0);
        await this.runRound();
      }
    } catch (error) {
      this.rejectCalls([...this.pendingCalls], error);
    } finally {
      this.isDraining = false;
    }
  }

  private async runRound(): Promise<void> {
    const batches = this.planBatches();
    const outcomes = await Promise.all(batches.map((batch) => this.runBatch(batch)));
    if (this.options.signal.aborted) return;

    const hasGainedAnswers = batches.flat().some((call) => !this.pendingCalls.has(call));
    if (hasGainedAnswers) this.retryCount = 0;

    const failedBatches = outcomes.filter((outcome) => typeof outcome === 'object');
    if (failedBatches.length > 0) {
      if (!hasGainedAnswers) this.options.onAttemptFailed?.();
      await this.prepareRetry(failedBatches);
    } else if (!outcomes.includes('split')) {
      this.policy.recordSuccessfulRound();
    }
  }

  private planBatches(): PendingCall[][] {
    const calls = [...this.pendingCalls].sort((left, right) => left.priority - right.priority);
    const batches: PendingCall[][] = [];
    while (calls.length > 0 && batches.length < this.policy.getConcurrency()) {
      batches.push(calls.splice(0, this.getNextBatchSize(calls)));
    }
    return batches;
  }

  private getNextBatchSize(sortedCalls: PendingCall[]): number {
    const batch = sortedCalls.slice(0, this.policy.getBatchSize());
    if (this.retryCount < RETRIES.length) return batch.length;
    // The last retry does not mix priorities, so a refusal aimed at one caller fails no other.
    return batch.filter((call) => call.priority === batch[0]?.priority).length;
  }

  private async runBatch(calls: PendingCall[]): Promise<'answered' | 'split' | FailedBatch> {
    const { answers, failure } = await sendBatch(this.options.url, calls, this.options.signal);
    calls.forEach((call, index) => {
      const answer = answers[index];
      if (answer === undefined) return;
      this.pendingCalls.delete(call);
      call.resolve(answer);
    });

    if (failure === null) return 'answered';
    if (failure === 'batchTooLarge') {
      this.policy.recordSizeRefusal(calls.length);
      return 'split';
    }
    if (failure === 'rateLimited') this.policy.recordRateLimit();
    const unansweredCalls = calls.filter((call) => this.pendingCalls.has(call));
    return { failure, sentCount: calls.length, unansweredCalls };
  }

  /** Waits out the backoff, or rejects the failed calls when no retry is left. */
  private async prepareRetry(failedBatches: FailedBatch[]): Promise<void> {
    const retry = this.options.shouldRetry === false ? undefined : RETRIES[this.retryCount];
    if (!retry) {
      failedBatches.forEach((batch) => this.rejectBatch(batch));
      this.retryCount = 0;
      return;
    }

    for (const { failure, sentCount, unansweredCalls } of failedBatches) {
      if (unansweredCalls.length === sentCount && !SIZE_INDEPENDENT_FAILURES.includes(failure)) {
        this.policy.recordUnexplainedRefusal(sentCount, retry.batchSize);
      }
    }
    this.retryCount += 1;
    await waitMs(retry.delayMs);
  }

  private rejectBatch({ failure, unansweredCalls }: FailedBatch): void {
    const calls = ENDPOINT_WIDE_FAILURES.includes(failure)
      ? [...this.pendingCalls]
      : unansweredCalls;
    this.rejectCalls(calls, new ReadError(failure, `unanswered after ${this.retryCount} retries`));
  }

  private cancelPendingCalls(): void {
    this.rejectCalls([...this.pendingCalls], new ReadError('cancelled', 'signal aborted'));
  }

  private rejectCalls(calls: PendingCall[], error: unknown): void {
    for (const call of calls) {
      this.pendingCalls.delete(call);
      call.reject(error);
    }
  }
}
