import { isRecord } from '../utils/json';
import type { RpcAnswer, RpcCall } from './rpcCall';

export type ResponseItem = Record<string, unknown>;

const REVERT_MESSAGE = /revert|invalid opcode|invalid jump|EVM error: Invalid/i;
/** The selectors of Solidity's `Error(string)` and `Panic(uint256)`. */
const REVERT_DATA_PREFIX = /^0x(08c379a0|4e487b71)/i;
const HEX_DATA = /^0x[0-9a-fA-F]+$/;
/** 36 bits hold any real block number or timestamp, and keep a timestamp's year at four digits. */
const HEX_QUANTITY = /^0x0{0,64}[0-9a-fA-F]{1,9}$/;
const WORD_LENGTH = 64;
const SELECTOR_LENGTH = 8;

export function hasResult(item: ResponseItem): boolean {
  return 'result' in item && !item.error;
}

/** Only the wording proves a revert: providers reuse its error codes for lag and rate limits. */
export function isRevertError(item: ResponseItem): boolean {
  const { message, data } = isRecord(item.error) ? item.error : item;
  return (
    (typeof message === 'string' && REVERT_MESSAGE.test(message)) ||
    (typeof data === 'string' && /revert/i.test(data))
  );
}

function parseQuantity(value: unknown): number | undefined {
  return typeof value === 'string' && HEX_QUANTITY.test(value) ? Number(value) : undefined;
}

function parseBlockTimestamp(block: unknown, requestedNumber: unknown): number | undefined {
  if (!isRecord(block)) return undefined;
  const isOtherBlock =
    'number' in block && parseQuantity(block.number) !== parseQuantity(requestedNumber);
  return isOtherBlock ? undefined : parseQuantity(block.timestamp);
}

function parseCallAnswer(item: ResponseItem, isHttpSuccess: boolean): RpcAnswer | undefined {
  if (!hasResult(item)) return isRevertError(item) ? null : undefined;

  const { result } = item;
  // Lagging nodes answer `null` or `0x`. Neither is zero.
  if (typeof result !== 'string' || !HEX_DATA.test(result)) return undefined;

  const partialWordLength = (result.length - '0x'.length) % WORD_LENGTH;
  if (partialWordLength === SELECTOR_LENGTH && REVERT_DATA_PREFIX.test(result)) return null;
  return partialWordLength === 0 && isHttpSuccess ? result : undefined;
}

/** Returns undefined when `item` does not answer `call`. */
export function parseAnswer(
  call: RpcCall,
  item: ResponseItem,
  httpStatus: number,
): RpcAnswer | undefined {
  const isHttpSuccess = httpStatus >= 200 && httpStatus < 300;
  if (call.method === 'eth_call') return parseCallAnswer(item, isHttpSuccess);
  if (!hasResult(item) || !isHttpSuccess) return undefined;
  return call.method === 'eth_getBlockByNumber'
    ? parseBlockTimestamp(item.result, call.params[0])
    : parseQuantity(item.result);
}
