import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

import { App } from '../../App';
import { SELECTORS } from '../../src/constants/selectors';
import { createAppStore } from '../../src/store/createAppStore';
import { FakeChain } from '../support/FakeChain';
import { loadScene } from '../support/fixtures';
import { MemoryStore } from '../support/MemoryStore';
import { getAccount } from '../support/sceneReplies';
import { buildStoredRecords } from '../support/storedRecords';

const scene = loadScene('acceptance');
const appStateListeners = new Set();

export function getAddress(accountName) {
  return getAccount(scene, accountName).address;
}

export function advanceTime(durationMs = 200) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  await advanceTime();
}

export async function renderApp({ chain, keyValueStore }) {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App store={createAppStore({ createChainClient: chain.createClient, keyValueStore })} />);
  await advanceTime(0);
  await advanceTime();
}

export async function launchApp(accountNames = [], { refreshMinutes = 0, extraRecords = {} } = {}) {
  const accounts = accountNames.map((name) => getAccount(scene, name));
  const records = buildStoredRecords(accounts, { rpcUrl: 'https://rpc.example', refreshMinutes });
  const app = {
    chain: new FakeChain(scene),
    keyValueStore: new MemoryStore({ ...records, ...extraRecords }),
  };
  await renderApp(app);
  app.chain.calls = [];
  return app;
}

/** The names of the accounts that were read since launch. */
export function listReadAccounts(chain) {
  return chain.calls
    .filter(({ data }) => data.startsWith(SELECTORS.getAssetsIn))
    .map(({ data }) => scene.accounts.find(({ address }) => data.endsWith(address.slice(2))).name);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressTestId(testId) {
  return pressElement(screen.getByTestId(testId));
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export async function enterText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTime();
}

export async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
}
