import { MINUTE_MS } from '../constants/limits';

const MAX_BATCH_SIZE = 100;
const SPLIT_BATCH_SIZES = [50, 25, 12, 6, 3];
const MAX_CONCURRENCY = 4;
const RATE_LIMIT_COOLDOWN_MS = 10 * MINUTE_MS;

/** What is remembered about one URL between clients, in memory only. */
export interface EndpointLimits {
  maxBatchSize: number;
  rateLimitedUntilMs: number;
}

export function createEndpointLimits(): EndpointLimits {
  return { maxBatchSize: MAX_BATCH_SIZE, rateLimitedUntilMs: 0 };
}

/** Chooses one client's batch size and concurrency from how the endpoint has responded. */
export class BatchPolicy {
  private readonly limits: EndpointLimits;
  /** Lowered by refusals that name the batch size. */
  private maxBatchSize: number;
  /** Lowered by refusals that may or may not be about the batch size. */
  private trialBatchSize = MAX_BATCH_SIZE;
  private smallestRefusedSize = Infinity;

  constructor(limits: EndpointLimits) {
    this.limits = limits;
    this.maxBatchSize = limits.maxBatchSize;
  }

  getBatchSize(): number {
    return Math.min(this.maxBatchSize, this.trialBatchSize);
  }

  getConcurrency(): number {
    return Date.now() < this.limits.rateLimitedUntilMs ? 1 : MAX_CONCURRENCY;
  }

  recordRateLimit(): void {
    this.limits.rateLimitedUntilMs = Date.now() + RATE_LIMIT_COOLDOWN_MS;
  }

  recordSizeRefusal(refusedSize: number): void {
    const nextSize = SPLIT_BATCH_SIZES.find((size) => size < refusedSize) ?? 1;
    this.maxBatchSize = Math.min(this.maxBatchSize, nextSize);
  }

  /** Some size refusals never mention the batch, so the retry uses `retryBatchSize`. */
  recordUnexplainedRefusal(refusedSize: number, retryBatchSize: number): void {
    if (refusedSize <= retryBatchSize) return;
    this.smallestRefusedSize = Math.min(this.smallestRefusedSize, refusedSize);
    this.trialBatchSize = retryBatchSize;
  }

  recordSuccessfulRound(): void {
    // Remembered only after a success, so an error page that says "batch" has no lasting effect.
    this.limits.maxBatchSize = this.maxBatchSize;

    // The refusal may have been transient, so the size grows back while it stays below it.
    const doubledSize = Math.min(this.trialBatchSize * 2, MAX_BATCH_SIZE);
    if (doubledSize < this.smallestRefusedSize) this.trialBatchSize = doubledSize;
  }
}
