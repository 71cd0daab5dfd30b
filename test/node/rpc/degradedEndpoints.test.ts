import { createRpcClientFactory } from '../../../src/rpc/createRpcClientFactory';
import { buildError, buildResult, FakeEndpoint, mentionsAccount } from '../../support/FakeEndpoint';
import { loadScene } from '../../support/fixtures';
import { getAccount } from '../../support/sceneReplies';
import {
  expectExactSnapshot,
  mockTransport,
  readAccounts,
  runTimersUntilSettled,
} from '../helpers';

const scene = loadScene('watchlist-100');
const [firstAccount] = scene.accounts;

beforeEach(() => jest.useFakeTimers());

async function readThrough(endpoint, accounts, options) {
  const stats = mockTransport(endpoint);
  return { ...(await runTimersUntilSettled(readAccounts(accounts, options))), ...stats };
}

function failEveryThirdCall(buildFailure) {
  let callCount = 0;
  return (request) => (++callCount % 3 === 0 ? buildFailure(request) : undefined);
}

test.each([
  ['caps batches at 3', { maxBatchSize: 3 }],
  ['refuses all batches', { maxBatchSize: 1 }],
  [
    'caps batches at 3 without saying so',
    {
      overrideResponse: (payload) =>
        payload.length > 3 ? { status: 402, body: 'Upgrade your plan' } : undefined,
    },
  ],
  ['reorders its replies', { reversesReplies: true }],
  [
    'fails part of each batch',
    { overrideReply: failEveryThirdCall((request) => buildError(request, 'internal error')) },
  ],
  [
    'answers part of each batch with 0x',
    { overrideReply: failEveryThirdCall((request) => buildResult(request, '0x')) },
  ],
  ['allows 6 calls a second', { callsPerSecond: 6 }],
  [
    'refuses whole requests past 6 calls a second',
    { callsPerSecond: 6, rateLimitScope: 'request' },
  ],
  [
    'caps, reorders and limits at once',
    { maxBatchSize: 3, reversesReplies: true, callsPerSecond: 6 },
  ],
])('an endpoint that %s still gives exact snapshots', async (_name, behavior) => {
  const accounts = scene.accounts.slice(0, 5);
  const { snapshots, failures } = await readThrough(
    new FakeEndpoint(scene, { latencyMs: 100, ...behavior }),
    accounts,
  );
  expect(failures).toEqual({});
  accounts.forEach((account) => expectExactSnapshot(snapshots[account.name], account));
});

describe.each(['item', 'request'])('at 6 calls a second, refused per %s', (rateLimitScope) => {
  const behavior = { latencyMs: 100, callsPerSecond: 6, rateLimitScope };
  const accounts = scene.accounts.slice(0, 50);

  test('50 addresses all complete, the first one first', async () => {
    const { snapshots } = await readThrough(new FakeEndpoint(scene, behavior), accounts);
    expect(Object.keys(snapshots)[0]).toBe(firstAccount.name);
    accounts.forEach((account) => expectExactSnapshot(snapshots[account.name], account));
  });

  test('after the first refusal, one request for at most ten addresses is in flight', async () => {
    const endpoint = new FakeEndpoint(scene, behavior);
    const { inFlightCounts } = await readThrough(endpoint, accounts);
    // The first five requests are the block number and the round that met the limit.
    const addressCounts = endpoint.payloads
      .slice(5, 60)
      .map(
        (payload) =>
          accounts.filter((account) =>
            [payload].flat().some((request) => mentionsAccount(request, account)),
          ).length,
      );
    expect(Math.max(...inFlightCounts.slice(5))).toBe(1);
    expect(Math.max(...addressCounts)).toBeLessThanOrEqual(10);
  });

  test('an address in all 20 markets completes', async () => {
    const edges = loadScene('edges');
    const account = getAccount(edges, 'all-20-markets');
    const { snapshots } = await readThrough(new FakeEndpoint(edges, behavior), [account]);
    expectExactSnapshot(snapshots[account.name], account);
  });
});

test('remembers a batch cap for the next refresh', async () => {
  const createClient = createRpcClientFactory();
  await readThrough(new FakeEndpoint(scene, { maxBatchSize: 3 }), [firstAccount], { createClient });
  const endpoint = new FakeEndpoint(scene, { maxBatchSize: 3 });
  await readThrough(endpoint, [firstAccount], { createClient });
  expect(Math.max(...endpoint.listBatchSizes())).toBe(3);
});

test('retries a wholly refused batch after 1 s and 3 s, at sizes 6 and 3', async () => {
  const endpoint = new FakeEndpoint(scene, {
    overrideResponse: (payload) =>
      Array.isArray(payload) ? { status: 429, body: 'Slow down' } : undefined,
  });
  const { failures, sendTimesMs } = await readThrough(endpoint, [firstAccount]);
  expect(endpoint.listBatchSizes()).toEqual([1, 25, 6, 3]);
  expect(sendTimesMs.map((timeMs) => Math.round(timeMs / 1000))).toEqual([0, 0, 1, 4]);
  expect(failures).toEqual({ [firstAccount.name]: 'rateLimited' });
});

test('returns to large batches after a transient refusal', async () => {
  const endpoint = new FakeEndpoint(scene);
  endpoint.overrideResponse = () =>
    endpoint.payloads.length === 2 ? { status: 502, body: 'Bad Gateway' } : undefined;
  await readThrough(endpoint, scene.accounts);
  expect(Math.max(...endpoint.listBatchSizes().slice(5))).toBeGreaterThan(50);
});

test('times out after 15 s and retries after 1 s and 3 s', async () => {
  const { failures, sendTimesMs } = await readThrough(new FakeEndpoint(scene, { isSilent: true }), [
    firstAccount,
  ]);
  expect(sendTimesMs.map((timeMs) => Math.round(timeMs / 1000))).toEqual([0, 16, 34]);
  expect(failures).toEqual({ [firstAccount.name]: 'timeout' });
});

test('waits for a lagging node at the same block', async () => {
  const catchUpTimeMs = Date.now() + 2000;
  const endpoint = new FakeEndpoint(scene, {
    overrideReply: (request) =>
      request.method === 'eth_call' && Date.now() < catchUpTimeMs
        ? buildError(request, 'header not found')
        : undefined,
  });
  const { snapshots } = await readThrough(endpoint, [firstAccount]);
  expectExactSnapshot(snapshots[firstAccount.name], firstAccount);
  expect(endpoint.listRequests('eth_blockNumber')).toHaveLength(1);
});

describe('the failure of one address leaves the others their results', () => {
  const accounts = scene.accounts.slice(0, 30);
  const failingAccount = accounts[1];
  const overrideReply = (request) =>
    mentionsAccount(request, failingAccount) ? buildError(request, 'internal error') : undefined;
  const overrideResponse = (payload) =>
    [payload].flat().some((request) => mentionsAccount(request, failingAccount))
      ? { status: 403, body: 'Forbidden' }
      : undefined;

  test.each([
    ['when its calls fail', { overrideReply }],
    ['when its calls fail and batches are capped', { overrideReply, maxBatchSize: 3 }],
    ['when every request that names it is refused', { overrideResponse }],
  ])('%s', async (_name, behavior) => {
    const { snapshots, failures } = await readThrough(
      new FakeEndpoint(scene, { latencyMs: 100, ...behavior }),
      accounts,
    );
    expect(failures).toEqual({ [failingAccount.name]: 'refused' });
    expect(Object.keys(snapshots)).toHaveLength(29);
  });
});

test('gives up on an endpoint too slow to finish one address at a block', async () => {
  const endpoint = new FakeEndpoint(scene, { maxBatchSize: 1, latencyMs: 10_000 });
  const { failures } = await readThrough(endpoint, [firstAccount]);
  expect(failures).toEqual({ [firstAccount.name]: 'timeout' });
  expect(endpoint.listRequests('eth_blockNumber')).toHaveLength(2);
});
