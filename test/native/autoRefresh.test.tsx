import { act, screen } from '@testing-library/react-native';

import { setConnected } from '../support/networkMock';
import {
  advanceTime,
  launchApp,
  listReadAccounts,
  pressElement,
  pressTestId,
  pullToRefresh,
  renderApp,
  setAppState,
} from './helpers';

const MINUTE_MS = 60_000;
const SELECTED = 'check-5-6';
const OTHER = 'check-4';

async function changeConnection(isConnected) {
  await act(async () => setConnected(isConnected));
  await advanceTime();
}

test('selecting an address refreshes it', async () => {
  const { chain } = await launchApp([SELECTED, OTHER]);
  await pressElement(screen.getAllByTestId('watch-row')[1]);
  expect(listReadAccounts(chain)).toEqual([OTHER]);
});

test('pulling refreshes every address', async () => {
  const { chain } = await launchApp([SELECTED, OTHER]);
  await pullToRefresh();
  expect(listReadAccounts(chain)).toEqual([SELECTED, OTHER]);
});

test('the interval refreshes the selected address, and others once over 5 minutes old', async () => {
  const { chain } = await launchApp([SELECTED, OTHER], { refreshMinutes: 1 });
  await advanceTime(4 * MINUTE_MS);
  expect(listReadAccounts(chain)).toEqual(Array(4).fill(SELECTED));
  await advanceTime(2 * MINUTE_MS);
  expect(listReadAccounts(chain).filter((name) => name === OTHER)).toHaveLength(1);
});

test('the interval does nothing in the background', async () => {
  const { chain } = await launchApp([SELECTED], { refreshMinutes: 1 });
  await setAppState('background');
  await advanceTime(3 * MINUTE_MS);
  expect(listReadAccounts(chain)).toEqual([]);
});

describe.each([
  [
    'launch',
    async (app) => {
      screen.unmount();
      await renderApp(app);
    },
  ],
  [
    'coming to the front',
    async () => {
      await setAppState('background');
      await setAppState('active');
    },
  ],
  [
    'coming back online',
    async () => {
      await changeConnection(false);
      await changeConnection(true);
    },
  ],
])('%s', (_name, triggerEvent) => {
  test.each([
    [20_000, []],
    [40_000, [SELECTED]],
    [6 * MINUTE_MS, [SELECTED, OTHER]],
  ])('%i ms after a read refreshes %j', async (elapsedMs, expectedAccounts) => {
    const app = await launchApp([SELECTED, OTHER]);
    await advanceTime(elapsedMs);
    await triggerEvent(app);
    expect(listReadAccounts(app.chain)).toEqual(expectedAccounts);
  });
});

test('one successful read ends the offline banner for the whole list', async () => {
  const { chain } = await launchApp([SELECTED, OTHER], { refreshMinutes: 1 });
  chain.failureKind = 'unreachable';
  await pullToRefresh();
  expect(screen.getByText(/^Offline — showing data from/)).toBeOnTheScreen();
  chain.failureKind = null;
  await advanceTime(MINUTE_MS);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('the offline banner comes and goes without a touch', async () => {
  await launchApp([SELECTED]);
  await changeConnection(false);
  expect(screen.getByText(/^Offline — showing data from/)).toBeOnTheScreen();
  await changeConnection(true);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test.each(['tab-watchlist', 'tab-overview'])(
  '%s marks a snapshot stale after 15 minutes',
  async (tabId) => {
    await launchApp([SELECTED]);
    await pressTestId(tabId);
    await advanceTime(15 * MINUTE_MS - 10_000);
    expect(screen.queryByText(/^Stale/)).toBeNull();
    await advanceTime(20_000);
    expect(screen.getByText(/^Stale/)).toBeOnTheScreen();
  },
);
