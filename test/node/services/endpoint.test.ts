import { createRpcClientFactory } from '../../../src/rpc/createRpcClientFactory';
import { testAndSaveEndpoint } from '../../../src/services/endpoint';
import { buildError, FakeEndpoint } from '../../support/FakeEndpoint';
import { loadScene } from '../../support/fixtures';
import { MemoryStore } from '../../support/MemoryStore';
import { buildStoredRecords } from '../../support/storedRecords';
import { launchStore, startServer, UNUSED_URL } from '../helpers';

const scene = loadScene('acceptance');
let store;

beforeEach(async () => {
  const records = buildStoredRecords([], { rpcUrl: UNUSED_URL, refreshMinutes: 0 });
  store = await launchStore(createRpcClientFactory(), new MemoryStore(records));
});

test.each(['%s', '  %s\n', '"%s"', '<%s>', '\u200b%s'])(
  'saves a working URL pasted as %j',
  async (template) => {
    const url = `${(await startServer(new FakeEndpoint(scene))).url}/v2/Key_1`;
    expect(await store.dispatch(testAndSaveEndpoint(template.replace('%s', url)))).toBeNull();
    expect(store.getState().settings.rpcUrl).toBe(url);
  },
);

test.each([
  ['serves another chain', { chainId: 11155111 }, 'wrongChain', 2],
  [
    'answers with a web page',
    { overrideResponse: () => ({ body: '<html>Sign in</html>' }) },
    'refused',
    1,
  ],
  [
    'refuses calls',
    {
      overrideReply: (request) =>
        request.method === 'eth_call' ? buildError(request, 'not allowed') : undefined,
    },
    'refused',
    3,
  ],
])(
  'keeps the old URL, with no retry, when the endpoint %s',
  async (_name, behavior, expectedProblem, expectedRequestCount) => {
    const endpoint = new FakeEndpoint(scene, behavior);
    const server = await startServer(endpoint);
    expect(await store.dispatch(testAndSaveEndpoint(server.url))).toBe(expectedProblem);
    expect(endpoint.payloads).toHaveLength(expectedRequestCount);
    expect(store.getState().settings.rpcUrl).toBe(UNUSED_URL);
  },
);
