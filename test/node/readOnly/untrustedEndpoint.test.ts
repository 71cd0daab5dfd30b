import * as fc from 'fast-check';

import * as abi from '../../../src/compound/abi';
import { classifyResponse } from '../../../src/rpc/classifyResponse';
import { createRpcClientFactory } from '../../../src/rpc/createRpcClientFactory';
import { refreshAllAddresses } from '../../../src/services/refresh';
import { buildError, buildResult, FakeEndpoint } from '../../support/FakeEndpoint';
import { loadScene } from '../../support/fixtures';
import { MemoryStore } from '../../support/MemoryStore';
import { encodeWords, getAccount } from '../../support/sceneReplies';
import { buildStoredRecords } from '../../support/storedRecords';
import { CETH, PROPERTY_SEED } from '../../support/testValues';
import {
  launchStore,
  mockTransport,
  overrideView,
  readSceneAccount,
  runTimersUntilSettled,
  UNUSED_URL,
} from '../helpers';

const scene = loadScene('acceptance');
const anyWord = fc.oneof(
  fc.constantFrom(0n, 1n, 2n, 32n, 2n ** 200n),
  fc.bigInt({ min: 0n, max: 2n ** 128n }),
  fc.bigInt({ min: 0n, max: 2n ** 256n - 1n }),
);
const anyWords = fc.array(anyWord, { maxLength: 6 }).map((words) => encodeWords(...words));

test.each(Object.entries(abi).filter(([name]) => name.startsWith('decode')))(
  '%s returns a value or a named failure for any reply',
  (_name, decode) => {
    const getOutcome = (data) => {
      try {
        return decode(data) === undefined ? 'nothing' : 'value';
      } catch (error) {
        return error.kind;
      }
    };
    fc.assert(
      fc.property(fc.oneof(anyWords, fc.string({ maxLength: 200, size: 'max' })), (data) => {
        expect(['value', 'malformed']).toContain(getOutcome(data));
      }),
      { seed: PROPERTY_SEED, numRuns: 1000 },
    );
  },
);

test('any response yields whole words, a revert or a named failure for each call', () => {
  const calls = Array(2).fill({ method: 'eth_call', params: [] });
  const anyItem = fc.record(
    {
      id: fc.oneof(fc.constantFrom(1, 2, '1', '2'), fc.jsonValue()),
      result: fc.oneof(anyWords, fc.jsonValue()),
      error: fc.oneof(fc.record({ message: fc.jsonValue(), data: fc.jsonValue() }), fc.jsonValue()),
    },
    { requiredKeys: [] },
  );
  const anyBody = fc.oneof(
    fc.string(),
    fc.json(),
    fc.array(anyItem, { maxLength: 3 }).map(JSON.stringify),
  );
  fc.assert(
    fc.property(fc.constantFrom(200, 200, 400, 413, 429, 503), anyBody, (status, body) => {
      const { answers, failure } = classifyResponse(calls, { status, body });
      expect(answers.map(String)).toEqual(
        Array(2).fill(expect.stringMatching(/^(undefined|null|0x([0-9a-f]{64})+)$/)),
      );
      expect(failure !== null).toBe(answers.includes(undefined));
    }),
    { seed: PROPERTY_SEED, numRuns: 2000 },
  );
});

test('any one corrupted reply yields a snapshot or a named failure', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(46), fc.option(anyWords), async (corruptedIndex, reply) => {
      let callIndex = 0;
      const { snapshot, failure } = await readSceneAccount(scene, 'check-5-6', () =>
        callIndex++ === corruptedIndex ? reply : undefined,
      );
      // The only number that may come out is the true one.
      const outcome = failure ?? (snapshot.incompleteReason ? 'incomplete' : snapshot.healthFactor);
      expect(['malformed', 'refused', 'incomplete', '1.5']).toContain(outcome);
    }),
    { seed: PROPERTY_SEED, numRuns: 300 },
  );
});

describe('after a good refresh', () => {
  let endpoint;
  let keyValueStore;
  let store;

  beforeEach(async () => {
    jest.useFakeTimers();
    endpoint = new FakeEndpoint(scene);
    mockTransport(endpoint);
    const settings = { rpcUrl: `${UNUSED_URL}secret-api-key`, refreshMinutes: 0 };
    keyValueStore = new MemoryStore(buildStoredRecords([getAccount(scene, 'check-5-6')], settings));
    store = await launchStore(createRpcClientFactory(), keyValueStore);
    await runTimersUntilSettled(store.dispatch(refreshAllAddresses()));
  });

  test.each([
    ['an array of 2^200 entries', 'getAssetsIn', encodeWords(32, 2n ** 200n)],
    ['an array offset of 2^200', 'getAssetsIn', encodeWords(2n ** 200n, 1, CETH)],
    ['a truncated array', 'getAssetsIn', encodeWords(32, 2, CETH)],
    ['a market entered twice', 'getAssetsIn', encodeWords(32, 2, CETH, CETH)],
    ['a balance of 2^255', 'balanceOf', encodeWords(2n ** 255n)],
    ['a rate of 2^200', 'borrowRatePerBlock', encodeWords(2n ** 200n)],
    ['a collateral factor of 200%', 'markets', encodeWords(1, 2n * 10n ** 18n, 1)],
    ['too few words', 'getAccountLiquidity', encodeWords(0)],
  ])('%s fails the refresh and leaves the cache', async (_name, view, result) => {
    const cachedSnapshots = store.getState().snapshots;
    const storedRecords = { ...keyValueStore.records };
    const getOverride = overrideView(view, result);
    endpoint.overrideReply = (request) =>
      request.method === 'eth_call' && getOverride(request.params[0])
        ? buildResult(request, result)
        : undefined;

    await runTimersUntilSettled(store.dispatch(refreshAllAddresses()));

    expect(store.getState().refresh.fetchStates['check-5-6'].failure).toBe('malformed');
    expect(store.getState().snapshots).toBe(cachedSnapshots);
    expect(keyValueStore.records).toEqual(storedRecords);
  });

  test('no message repeats the endpoint’s text or its API key', async () => {
    endpoint.overrideReply = (request) => buildError(request, 'enter your recovery phrase');

    await runTimersUntilSettled(store.dispatch(refreshAllAddresses()));

    const { toast, refresh, snapshots } = store.getState();
    expect(toast.message).toBe('Couldn’t refresh. The endpoint gave no usable answer.');
    expect(JSON.stringify([refresh, snapshots])).not.toMatch(/recovery|secret-api-key/);
  });
});
