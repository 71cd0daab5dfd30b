import { sendRequest } from '../gate/sendRequest';
import { ReadError } from '../utils/ReadError';
import { classifyResponse } from './classifyResponse';
import { createFailedResult, getRequestId, type BatchResult, type RpcCall } from './rpcCall';

const REQUEST_TIMEOUT_MS = 15_000;

function buildPayload(calls: readonly RpcCall[]): object {
  const requests = calls.map(({ method, params }, index) => ({
    jsonrpc: '2.0',
    id: getRequestId(index),
    method,
    params,
  }));
  // An endpoint with batching disabled also refuses an array of one.
  const [firstRequest] = requests;
  return firstRequest && requests.length === 1 ? firstRequest : requests;
}

/** Makes one HTTP request. Rejects only on a programming error, such as a gate violation. */
export async function sendBatch(
  url: string,
  calls: readonly RpcCall[],
  signal: AbortSignal,
): Promise<BatchResult> {
  // The axios `timeout` option is an idle timer on iOS and reports a network error on Android.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    const requestSignal = AbortSignal.any([signal, timeout.signal]);
    return classifyResponse(calls, await sendRequest(url, buildPayload(calls), requestSignal));
  } catch (error) {
    if (!(error instanceof ReadError)) throw error;
    return createFailedResult(calls, timeout.signal.aborted ? 'timeout' : error.kind);
  } finally {
    clearTimeout(timer);
  }
}
