import type { HttpResponse } from '../gate/sendRequest';
import type { FailureKind } from '../type/chain';
import { isRecord, parseJson } from '../utils/json';
import { hasResult, isRevertError, parseAnswer, type ResponseItem } from './parseAnswer';
import { createFailedResult, getRequestId, type BatchResult, type RpcCall } from './rpcCall';

const PAYLOAD_TOO_LARGE_STATUS = 413;
const REFUSAL_STATUSES = [401, 402, 403, 429];
const RATE_LIMIT_STATUSES = [402, 429];
const RATE_LIMIT_TEXT =
  /rate.?limit|request limit|too many requests|per second|quota|overloaded|"code":\s*(429|-32005|-32007)\b/i;
const LAG_TEXT = /(header|block) not found|unknown block/i;

function isSizeRefusal(response: HttpResponse, items: ResponseItem[]): boolean {
  if (items.some((item) => hasResult(item) || isRevertError(item))) return false;
  return response.status === PAYLOAD_TOO_LARGE_STATUS || /batch/i.test(response.body);
}

/** Affects only pacing and the message shown. An unanswered call is retried whatever its kind. */
function classifyFailure({ status, body }: HttpResponse): FailureKind {
  if (RATE_LIMIT_STATUSES.includes(status) || RATE_LIMIT_TEXT.test(body)) return 'rateLimited';
  return LAG_TEXT.test(body) ? 'lagging' : 'refused';
}

/** Keys are strings, as some servers echo numeric ids that way. A repeated id maps to null. */
function indexItemsById(items: ResponseItem[]): Map<string, ResponseItem | null> {
  const itemsById = new Map<string, ResponseItem | null>();
  for (const item of items) {
    if (typeof item.id !== 'string' && typeof item.id !== 'number') continue;
    const id = String(item.id);
    itemsById.set(id, itemsById.has(id) ? null : item);
  }
  return itemsById;
}

export function classifyResponse(calls: readonly RpcCall[], response: HttpResponse): BatchResult {
  const json = parseJson(response.body);
  const items = (Array.isArray(json) ? json : [json]).filter(isRecord);
  const isBatch = calls.length > 1;

  if (isBatch && isSizeRefusal(response, items)) return createFailedResult(calls, 'batchTooLarge');
  if (REFUSAL_STATUSES.includes(response.status) || (isBatch && !Array.isArray(json))) {
    return createFailedResult(calls, classifyFailure(response));
  }

  const itemsById = indexItemsById(items);
  const answers = calls.map((call, index) => {
    const item = itemsById.get(String(getRequestId(index)));
    return item ? parseAnswer(call, item, response.status) : undefined;
  });
  return { answers, failure: answers.includes(undefined) ? classifyFailure(response) : null };
}
