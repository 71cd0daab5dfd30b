import { createSampleStore } from '../../../dev/createSampleStore';
import { setLabel, setRefreshMinutes } from '../../../src/services/actions';
import {
  clearAllData,
  discardUnreadableData,
  saveStoredData,
} from '../../../src/services/persistence';
import { refreshAllAddresses } from '../../../src/services/refresh';
import { addAddress } from '../../../src/services/watchlist';
import { FakeChain } from '../../support/FakeChain';
import { loadFixture, loadScene, SCENE_NAMES } from '../../support/fixtures';
import { MemoryStore } from '../../support/MemoryStore';
import { getAccount } from '../../support/sceneReplies';
import { buildStoredRecords, serializeRecord } from '../../support/storedRecords';
import { CHECKSUMMED_ADDRESS } from '../../support/testValues';
import { launchStore, runTimersUntilSettled } from '../helpers';

const everyday = loadScene('everyday');
const FROZEN_RECORDS = loadFixture('store-format-1');
const frozenStore = new MemoryStore(FROZEN_RECORDS);
const frozenWatchlist = frozenStore.getData('plimsoll:watchlist');
const [firstId, ...otherIds] = frozenWatchlist.map(({ id }) => id);
const FIRST_SNAPSHOT_KEY = `plimsoll:snapshot:${firstId}`;
const NEW_ENTRY = { address: CHECKSUMMED_ADDRESS, label: 'New' };

beforeEach(() => jest.useFakeTimers());

async function launchWith(records, scene = everyday) {
  const chain = new FakeChain(scene);
  const keyValueStore = new MemoryStore(records);
  const store = await launchStore(chain.createClient, keyValueStore);
  const runAction = (action) => runTimersUntilSettled(store.dispatch(action));
  return { chain, keyValueStore, getState: store.getState, runAction };
}

test('opens the frozen format 1 store whole', async () => {
  const { getState } = await launchWith(FROZEN_RECORDS);
  const { watchlist, settings, snapshots, storage } = getState();
  expect(storage.unreadableRecords).toEqual([]);
  expect(watchlist).toEqual({
    addresses: frozenWatchlist,
    selectedId: frozenStore.getData('plimsoll:selection'),
  });
  expect(settings).toEqual({ rpcUrl: 'https://rpc.example/v2/key', refreshMinutes: 5 });
  for (const { id } of frozenWatchlist) {
    expect(snapshots[id]).toEqual(frozenStore.getData(`plimsoll:snapshot:${id}`));
  }
});

test.each(SCENE_NAMES)(
  'every snapshot of %s reads the same after a relaunch',
  async (sceneName) => {
    const scene = loadScene(sceneName);
    const firstLaunch = await launchWith(buildStoredRecords(scene.accounts), scene);
    await firstLaunch.runAction(refreshAllAddresses());

    const { snapshots } = (await launchWith(firstLaunch.keyValueStore.records)).getState();

    expect(Object.keys(snapshots)).toHaveLength(scene.accounts.length);
    expect(snapshots).toEqual(firstLaunch.getState().snapshots);
  },
);

test.each([
  ['is cut short', FROZEN_RECORDS[FIRST_SNAPSHOT_KEY].slice(0, 500)],
  [
    'has no health factor field',
    serializeRecord({ ...frozenStore.getData(FIRST_SNAPSHOT_KEY), healthFactor: undefined }),
  ],
  [
    'holds NaN',
    serializeRecord({ ...frozenStore.getData(FIRST_SNAPSHOT_KEY), totalSupplyUsd: 'NaN' }),
  ],
  ['belongs to another address', FROZEN_RECORDS[`plimsoll:snapshot:${otherIds[0]}`]],
])('a snapshot that %s costs only that snapshot', async (_name, text) => {
  const { getState } = await launchWith({ ...FROZEN_RECORDS, [FIRST_SNAPSHOT_KEY]: text });
  expect(getState().watchlist.addresses).toEqual(frozenWatchlist);
  expect(Object.keys(getState().snapshots)).toEqual(otherIds);
});

describe.each([
  ['plimsoll:watchlist', '{"version":1,"data":[{"id"', 'damaged'],
  ['plimsoll:watchlist', serializeRecord({ groups: [] }, 2), 'newerFormat'],
  ['plimsoll:settings', 'null', 'damaged'],
  ['plimsoll:settings', serializeRecord({}, 2), 'newerFormat'],
  ['plimsoll:selection', serializeRecord([], 2), 'newerFormat'],
  [FIRST_SNAPSHOT_KEY, serializeRecord({}, 2), 'newerFormat'],
])('%s holding %s', (key, text, expectedReason) => {
  const records = { ...FROZEN_RECORDS, [key]: text };

  test(`is reported as ${expectedReason} and not overwritten`, async () => {
    const { getState, keyValueStore, runAction } = await launchWith(records);
    await runAction(addAddress(NEW_ENTRY));
    await runAction(setRefreshMinutes(15));
    await runAction(refreshAllAddresses());
    expect(getState().storage.unreadableRecords).toMatchObject([{ key, reason: expectedReason }]);
    expect(keyValueStore.records[key]).toBe(text);
  });

  test('is replaced by what the user sees once it is discarded', async () => {
    const { getState, keyValueStore, runAction } = await launchWith(records);
    await runAction(addAddress(NEW_ENTRY));
    await runAction(discardUnreadableData());

    const nextState = (await launchWith(keyValueStore.records)).getState();
    expect(nextState.storage.unreadableRecords).toEqual([]);
    expect(nextState.watchlist).toEqual(getState().watchlist);
  });
});

test('a store that throws on read is reported', async () => {
  jest.spyOn(MemoryStore.prototype, 'getItem').mockRejectedValue(new Error('I/O error'));
  const { getState } = await launchWith(FROZEN_RECORDS);
  expect(getState().storage.unreadableRecords).toMatchObject([
    { kind: 'watchlist' },
    { kind: 'settings' },
  ]);
});

test('a bad field or entry does not cost the rest of the watchlist', async () => {
  const [firstEntry, , ...otherEntries] = frozenWatchlist;
  const damagedWatchlist = serializeRecord([
    { ...firstEntry, label: 7 },
    'garbage',
    ...otherEntries,
  ]);
  const { getState } = await launchWith({
    ...FROZEN_RECORDS,
    'plimsoll:watchlist': damagedWatchlist,
  });
  expect(getState().watchlist.addresses).toEqual([{ ...firstEntry, label: null }, ...otherEntries]);
});

test('an unreadable endpoint setting never falls back to the default operator', async () => {
  const { chain, getState, runAction } = await launchWith({
    ...FROZEN_RECORDS,
    'plimsoll:settings': '{',
  });
  await runAction(refreshAllAddresses());
  expect(chain.urls).toEqual([]);
  expect(getState().refresh.fetchStates[firstId].failure).toBe('endpointUnknown');
});

describe('when writes fail', () => {
  let app;

  beforeEach(async () => {
    app = await launchWith(FROZEN_RECORDS);
    app.keyValueStore.shouldFailWrites = true;
    await app.runAction(setLabel({ id: firstId, label: 'Renamed' }));
  });

  test('the failure is reported', () => {
    expect(app.getState().storage.hasWriteFailed).toBe(true);
  });

  test('saving again stores the change', async () => {
    app.keyValueStore.shouldFailWrites = false;
    await app.runAction(saveStoredData());
    expect(app.keyValueStore.getData('plimsoll:watchlist')[0].label).toBe('Renamed');
    expect(app.getState().storage.hasWriteFailed).toBe(false);
  });

  test('a failed Clear all data is reported', async () => {
    await app.runAction(clearAllData());
    expect(app.getState().toast.message).toMatch('Couldn’t clear');
  });
});

test('200 addresses in all 20 markets fit Android’s 6 MB database and 2 MB rows', async () => {
  const edges = loadScene('edges');
  const { keyValueStore, runAction } = await launchWith({}, edges);
  await runAction(
    addAddress({ address: getAccount(edges, 'all-20-markets').address, label: '👨‍👩‍👧‍👦'.repeat(32) }),
  );

  const recordSizes = Object.values(keyValueStore.records).map((text) => Buffer.byteLength(text));
  const sqlitePageBytes = 4096;
  const bytesPerAddress = recordSizes.reduce((total, size) => total + size, sqlitePageBytes);
  expect(recordSizes).toHaveLength(3);
  expect(200 * bytesPerAddress).toBeLessThan(6_000_000);
  expect(200 * Buffer.byteLength(keyValueStore.records['plimsoll:watchlist'])).toBeLessThan(
    2_000_000,
  );
});

test('the sample app neither changes nor clears the real app’s records', async () => {
  const keyValueStore = new MemoryStore(FROZEN_RECORDS);
  const store = await launchStore(
    new FakeChain(everyday).createClient,
    createSampleStore(keyValueStore),
  );
  await runTimersUntilSettled(store.dispatch(refreshAllAddresses()));
  expect(Object.keys(store.getState().snapshots)).toHaveLength(9);

  await runTimersUntilSettled(store.dispatch(clearAllData()));

  expect(keyValueStore.records).toEqual(FROZEN_RECORDS);
});
