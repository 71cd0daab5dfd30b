import { MAINNET_CHAIN_ID } from '../constants/contracts';
import type { ChainClient, FailureKind } from '../type/chain';
import { getFailureKind } from '../utils/ReadError';
import { pinBlock } from './pinBlock';
import { readOracleAddress } from './readAccount';

export type ProbeFailure = FailureKind | 'wrongChain';

/** Resolves to null when the endpoint serves mainnet contract calls. */
export async function probeEndpoint(client: ChainClient): Promise<ProbeFailure | null> {
  try {
    const block = await pinBlock(client);
    if ((await client.chainId()) !== MAINNET_CHAIN_ID) return 'wrongChain';
    // Some endpoints report a block number but refuse `eth_call`.
    await readOracleAddress(block.createViewReader(0));
    return null;
  } catch (error) {
    return getFailureKind(error);
  }
}
