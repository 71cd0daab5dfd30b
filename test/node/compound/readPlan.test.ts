import { FakeEndpoint } from '../../support/FakeEndpoint';
import { loadScene } from '../../support/fixtures';
import { getAccount } from '../../support/sceneReplies';
import {
  expectExactSnapshot,
  mockTransport,
  readAccounts,
  runTimersUntilSettled,
} from '../helpers';

const LATENCY_MS = 100;
const everyday = loadScene('everyday');
const everydayLater = loadScene('everyday-later');
const watchlist = loadScene('watchlist-100');

beforeEach(() => jest.useFakeTimers());

async function measureRead(scene, accounts, previous) {
  const endpoint = new FakeEndpoint(scene, { latencyMs: LATENCY_MS });
  const { sendTimesMs, inFlightCounts } = mockTransport(endpoint);
  const { snapshots } = await runTimersUntilSettled(readAccounts(accounts, { previous }));
  return {
    snapshots,
    callCount: endpoint.listRequests('eth_call').length,
    roundTripCount: new Set(sendTimesMs.map((timeMs) => Math.round(timeMs / LATENCY_MS))).size,
    maxBatchSize: Math.max(...endpoint.listBatchSizes()),
    maxInFlightCount: Math.max(...inFlightCounts),
  };
}

test('the account of check 5 costs 47 calls in 3 round trips', async () => {
  const scene = loadScene('acceptance');
  expect(await measureRead(scene, [getAccount(scene, 'check-5-6')])).toMatchObject({
    callCount: 47,
    roundTripCount: 3,
  });
});

test('a first read of four markets costs 25 calls plus 11 a market', async () => {
  const { callCount } = await measureRead(everyday, [getAccount(everyday, 'amber')]);
  expect(callCount).toBe(69);
});

test('a repeat refresh of ten addresses costs at most 360 calls in 2 round trips', async () => {
  const accounts = watchlist.accounts.slice(0, 10);
  const { snapshots } = await measureRead(watchlist, accounts);
  const { callCount, roundTripCount } = await measureRead(watchlist, accounts, snapshots);
  expect(callCount).toBeLessThanOrEqual(360);
  expect(roundTripCount).toBe(2);
});

test('sends at most 100 calls a batch and 4 requests at a time', async () => {
  const { maxBatchSize, maxInFlightCount } = await measureRead(watchlist, watchlist.accounts);
  expect([maxBatchSize, maxInFlightCount]).toEqual([100, 4]);
});

test('a repeat refresh goes back for a market that is new', async () => {
  const account = getAccount(everyday, 'amber');
  const { amber } = (await measureRead(everyday, [account])).snapshots;
  const previous = { amber: { ...amber, positions: amber.positions.slice(1) } };

  const { snapshots, roundTripCount } = await measureRead(everyday, [account], previous);

  expectExactSnapshot(snapshots.amber, account);
  expect(roundTripCount).toBe(3);
});

test('a repeat refresh discards the prices of a replaced oracle', async () => {
  const scene = loadScene('wind-down');
  const account = getAccount(scene, 'safe-only-on-old-oracle');
  const current = (await measureRead(scene, [account])).snapshots[account.name];
  const previous = {
    [account.name]: { ...current, oracleAddress: '0x8cf42b08ad13761345531b839487aa4d113955d9' },
  };

  const { snapshots } = await measureRead(scene, [account], previous);

  expectExactSnapshot(snapshots[account.name], account);
});

test('an unbundled market never reaches the gate, on a first or a repeat read', async () => {
  const scene = loadScene('troubled');
  const firstRead = await measureRead(scene, scene.accounts);
  const repeatRead = await measureRead(scene, scene.accounts, firstRead.snapshots);
  expect(Object.keys(repeatRead.snapshots)).toHaveLength(scene.accounts.length);
});

test.each([
  [1, everydayLater],
  [2, everyday],
  [3, everyday],
  [5, everyday],
])(
  'stays on one block when the chain moves before request %i',
  async (requestNumber, expectedScene) => {
    const endpoint = new FakeEndpoint(everyday);
    endpoint.overrideResponse = () => {
      if (endpoint.payloads.length === requestNumber) endpoint.scenes.push(everydayLater);
    };
    mockTransport(endpoint);

    const { snapshots } = await runTimersUntilSettled(readAccounts(everyday.accounts));

    expect(endpoint.scenes).toHaveLength(2);
    for (const account of expectedScene.accounts) {
      expect(snapshots[account.name].blockNumber).toBe(expectedScene.blockNumber);
      expectExactSnapshot(snapshots[account.name], account);
    }
  },
);
