import type { AllowedMethod } from '../gate/allowList';
import type { FailureKind } from '../type/chain';

export interface RpcCall {
  method: AllowedMethod;
  params: unknown[];
}

/** Hex words for `eth_call`, or null if it reverted. A number for every other method. */
export type RpcAnswer = string | number | null;

export interface BatchResult {
  /** One entry per call, in the order sent. Undefined marks an unanswered call. */
  answers: (RpcAnswer | undefined)[];
  /** Why calls were left unanswered, or null if none was. */
  failure: FailureKind | 'batchTooLarge' | null;
}

export function getRequestId(callIndex: number): number {
  return callIndex + 1;
}

export function createFailedResult(
  calls: readonly RpcCall[],
  failure: BatchResult['failure'],
): BatchResult {
  return { answers: calls.map(() => undefined), failure };
}
