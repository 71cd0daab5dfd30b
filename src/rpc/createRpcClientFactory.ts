import type { ChainClient, ChainClientFactory } from '../type/chain';
import { BatchPolicy, createEndpointLimits, type EndpointLimits } from './BatchPolicy';
import { CallQueue } from './CallQueue';
import type { RpcCall } from './rpcCall';

function encodeQuantity(value: number): string {
  return `0x${value.toString(16)}`;
}

/** The casts hold because `parseAnswer` validates each answer against its call's method. */
function createRpcClient(queue: CallQueue): ChainClient {
  const requestNumber = (call: RpcCall): Promise<number> =>
    queue.enqueueCall(call) as Promise<number>;

  return {
    chainId: () => requestNumber({ method: 'eth_chainId', params: [] }),
    blockNumber: () => requestNumber({ method: 'eth_blockNumber', params: [] }),
    blockTimestamp: (block) =>
      requestNumber({ method: 'eth_getBlockByNumber', params: [encodeQuantity(block), false] }),
    call: (to, data, block, priority) => {
      const params = [{ to, data }, encodeQuantity(block)];
      return queue.enqueueCall({ method: 'eth_call', params }, priority) as Promise<string | null>;
    },
  };
}

/** Clients from one factory share what they learn about each URL's limits. */
export function createRpcClientFactory(): ChainClientFactory {
  const limitsByUrl = new Map<string, EndpointLimits>();

  return (options) => {
    const limits = limitsByUrl.get(options.url) ?? createEndpointLimits();
    limitsByUrl.set(options.url, limits);
    return createRpcClient(new CallQueue(options, new BatchPolicy(limits)));
  };
}
