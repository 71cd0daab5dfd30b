import type { ViewName } from '../constants/selectors';
import type { ChainClient } from '../type/chain';
import { encodeCall } from './abi';

interface ViewCall {
  to: string;
  view: ViewName;
  argument?: string;
}

/** Resolves to null when the contract reverted. */
export type ViewReader = <Value>(
  call: ViewCall,
  decode: (data: string) => Value,
) => Promise<Value | null>;

export interface PinnedBlock {
  blockNumber: number;
  readTimestamp(): Promise<number>;
  createViewReader(priority: number): ViewReader;
}

/** Fixes the chain's head for all later reads, and sends each distinct call only once. */
export async function pinBlock(client: ChainClient): Promise<PinnedBlock> {
  const blockNumber = await client.blockNumber();
  const resultsByCall = new Map<string, Promise<string | null>>();
  let timestamp: Promise<number> | undefined;

  function getResult(call: ViewCall, priority: number): Promise<string | null> {
    const data = encodeCall(call.view, call.argument);
    const cacheKey = call.to + data;
    const result = resultsByCall.get(cacheKey) ?? client.call(call.to, data, blockNumber, priority);
    resultsByCall.set(cacheKey, result);
    return result;
  }

  return {
    blockNumber,
    readTimestamp: () => (timestamp ??= client.blockTimestamp(blockNumber)),
    createViewReader: (priority) => (call, decode) =>
      getResult(call, priority).then((data) => (data === null ? null : decode(data))),
  };
}
