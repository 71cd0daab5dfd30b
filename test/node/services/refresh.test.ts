import { createRpcClientFactory } from '../../../src/rpc/createRpcClientFactory';
import { restoreDefaultEndpoint, testAndSaveEndpoint } from '../../../src/services/endpoint';
import { clearAllData } from '../../../src/services/persistence';
import {
  refreshAddresses,
  refreshAllAddresses,
  refreshDueAddresses,
} from '../../../src/services/refresh';
import { activateAddress, deleteAddress, editAddress } from '../../../src/services/watchlist';
import { formatAge, isSnapshotStale } from '../../../src/utils/snapshotAge';
import { FakeEndpoint, mentionsAccount } from '../../support/FakeEndpoint';
import { loadScene } from '../../support/fixtures';
import { MemoryStore } from '../../support/MemoryStore';
import { setConnected } from '../../support/networkMock';
import { buildStoredRecords } from '../../support/storedRecords';
import {
  expectExactSnapshot,
  launchStore,
  mockTransport,
  runTimersUntilSettled,
  UNUSED_URL,
} from '../helpers';

const everyday = loadScene('everyday');
const everydayLater = loadScene('everyday-later');
const [saver, safeBorrower, amber, unwatchedAccount] = everyday.accounts;
const HOUR_SECONDS = 3600;

let endpoint;
let keyValueStore;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  endpoint = new FakeEndpoint(everyday, { latencyMs: 100 });
  mockTransport(endpoint);
  keyValueStore = new MemoryStore(
    buildStoredRecords([saver, safeBorrower, amber], { rpcUrl: UNUSED_URL, refreshMinutes: 1 }),
  );
  store = await launchStore(createRpcClientFactory(), keyValueStore);
});

function runThunk(thunk) {
  return runTimersUntilSettled(store.dispatch(thunk));
}

/** Leaves the last round of a refresh in flight. */
async function startRefresh() {
  store.dispatch(refreshAllAddresses());
  await jest.advanceTimersByTimeAsync(250);
}

test('repeated pulls join the running refresh', async () => {
  await startRefresh();
  store.dispatch(refreshAllAddresses());
  await runThunk(activateAddress(saver.name));
  expect(endpoint.listRequests('eth_blockNumber')).toHaveLength(1);
});

test('reads the selected address first, then the longest unrefreshed', async () => {
  await runThunk(refreshAddresses([amber.name]));
  await runThunk(refreshAddresses([safeBorrower.name]));
  await runThunk(refreshAddresses([saver.name]));
  endpoint.callsPerSecond = 6;

  await runThunk(refreshAllAddresses());

  const snapshots = Object.values(store.getState().snapshots);
  snapshots.sort((left, right) => left.fetchedAt.localeCompare(right.fetchedAt));
  expect(snapshots.map(({ addressId }) => addressId)).toEqual([
    saver.name,
    amber.name,
    safeBorrower.name,
  ]);
});

test('an address selected during a slow refresh moves to the front', async () => {
  endpoint.callsPerSecond = 6;
  await startRefresh();
  await runThunk(activateAddress(amber.name));
  expect(Object.keys(store.getState().snapshots)).toEqual([
    amber.name,
    saver.name,
    safeBorrower.name,
  ]);
});

test('50 addresses complete at 6 calls a second although the interval keeps firing', async () => {
  const scene = loadScene('watchlist-100');
  const accounts = scene.accounts.slice(0, 50);
  Object.assign(endpoint, { scenes: [scene], callsPerSecond: 6 });
  const records = buildStoredRecords(accounts, { rpcUrl: UNUSED_URL, refreshMinutes: 1 });
  store = await launchStore(createRpcClientFactory(), new MemoryStore(records));

  for (let minute = 0; minute < 12; minute++) {
    store.dispatch(refreshDueAddresses());
    await jest.advanceTimersByTimeAsync(60_000);
  }

  accounts.forEach((account) =>
    expectExactSnapshot(store.getState().snapshots[account.name], account),
  );
  expect(store.getState().toast).toBeNull();
});

test('saves each address as it completes', async () => {
  endpoint.callsPerSecond = 6;
  store.dispatch(refreshAllAddresses());
  await jest.advanceTimersByTimeAsync(10_000);
  expect(Object.keys(keyValueStore.records).filter((key) => key.includes('snapshot'))).toEqual([
    'plimsoll:snapshot:saver',
  ]);
});

test('a late reply does not replace a newer snapshot', async () => {
  await startRefresh();
  await jest.runAllTimersAsync();
  store.dispatch(refreshAddresses([amber.name]));
  await jest.advanceTimersByTimeAsync(50);
  endpoint.latencyMs = 10_000;
  await jest.advanceTimersByTimeAsync(100);
  endpoint.latencyMs = 100;
  endpoint.scenes.push(everydayLater);

  await runThunk(refreshAllAddresses());

  expect(store.getState().snapshots.amber.blockNumber).toBe(everydayLater.blockNumber);
});

test('many failed addresses give one toast and keep the cache', async () => {
  await runThunk(refreshAllAddresses());
  const cachedSnapshots = store.getState().snapshots;
  const toasts = new Set();
  store.subscribe(() => toasts.add(store.getState().toast));
  endpoint.isSilent = true;

  await runThunk(refreshAllAddresses());

  expect([...toasts]).toEqual([
    null,
    { message: 'Couldn’t refresh. The endpoint took too long to answer.' },
  ]);
  expect(store.getState().snapshots).toBe(cachedSnapshots);
  expect(store.getState().refresh.fetchStates.amber.status).toBe('stale');
});

test('tries the request although the system reports no connection', async () => {
  setConnected(false);
  await runThunk(refreshAllAddresses());
  expect(store.getState().refresh).toMatchObject({
    isDeviceOffline: false,
    fetchStates: { amber: { status: 'ready' } },
  });
});

test('a node that is hours behind gives stale figures with their true age', async () => {
  endpoint.blockAgeSeconds = 5 * HOUR_SECONDS;
  await runThunk(refreshAllAddresses());
  const snapshot = store.getState().snapshots.amber;
  expect([isSnapshotStale(snapshot, Date.now()), formatAge(snapshot, Date.now())]).toEqual([
    true,
    '5 hours ago',
  ]);
});

test('a block dated in the future still goes stale after 15 minutes', async () => {
  endpoint.blockAgeSeconds = -100 * HOUR_SECONDS;
  await runThunk(refreshAllAddresses());
  expect(isSnapshotStale(store.getState().snapshots.amber, Date.now() + 16 * 60_000)).toBe(true);
});

describe('when the head is below the cached block', () => {
  beforeEach(async () => {
    endpoint.scenes = [everydayLater];
    await runThunk(refreshAllAddresses());
    endpoint.scenes = [everyday];
  });

  test('keeps the newer snapshot with no toast', async () => {
    await runThunk(refreshAllAddresses());
    expect(store.getState()).toMatchObject({
      toast: null,
      snapshots: { amber: { blockNumber: everydayLater.blockNumber } },
    });
  });

  test('takes the lower block from a different endpoint', async () => {
    await runThunk(testAndSaveEndpoint(`${UNUSED_URL}other`));
    expect(store.getState().snapshots.amber.blockNumber).toBe(everyday.blockNumber);
  });

  test('takes the lower block when its time is much later', async () => {
    await jest.advanceTimersByTimeAsync(16 * 60_000);
    await runThunk(refreshAllAddresses());
    expect(store.getState().snapshots.amber.blockNumber).toBe(everyday.blockNumber);
  });
});

describe('during a refresh', () => {
  beforeEach(startRefresh);

  test('deleting an address leaves no trace of it', async () => {
    endpoint.payloads = [];
    await runThunk(deleteAddress(amber.name));
    expect(JSON.stringify([store.getState(), keyValueStore.records])).not.toMatch(
      new RegExp(`amber|${amber.address}`),
    );
    expect(
      endpoint.listRequests('eth_call').filter((request) => mentionsAccount(request, amber)),
    ).toEqual([]);
  });

  test('deleting an address lets the others finish', async () => {
    await runThunk(deleteAddress(amber.name));
    expect(Object.keys(store.getState().snapshots).sort()).toEqual([safeBorrower.name, saver.name]);
  });

  test('changing an address never shows the old address’s figures', async () => {
    const shownAddresses = new Set();
    store.subscribe(() => shownAddresses.add(store.getState().snapshots.amber?.address));
    await runThunk(editAddress(amber.name, { address: unwatchedAccount.address, label: '' }));
    expect([...shownAddresses]).toEqual([undefined, unwatchedAccount.address]);
    expectExactSnapshot(keyValueStore.getData('plimsoll:snapshot:amber'), unwatchedAccount);
  });

  test('changing the endpoint drops the old endpoint’s replies', async () => {
    const shownBlocks = new Set();
    store.subscribe(() => shownBlocks.add(store.getState().snapshots.amber?.blockNumber));
    endpoint.scenes.push(everydayLater);
    await runThunk(restoreDefaultEndpoint());
    expect([...shownBlocks]).toEqual([undefined, everydayLater.blockNumber]);
  });

  test('clearing all data leaves no key and no snapshot', async () => {
    await runThunk(clearAllData());
    expect([keyValueStore.records, store.getState().snapshots]).toEqual([{}, {}]);
  });
});

test('clearing all data cancels an endpoint test', async () => {
  const testResult = store.dispatch(testAndSaveEndpoint(`${UNUSED_URL}other`));
  await jest.advanceTimersByTimeAsync(250);
  await runThunk(clearAllData());
  expect([await testResult, keyValueStore.records]).toEqual(['cancelled', {}]);
});
