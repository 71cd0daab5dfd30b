import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import publisherLinks from '../../config/links.json';
import { SELECTORS } from '../../src/constants/selectors';
import { encodeWords } from '../support/sceneReplies';
import { serializeRecord } from '../support/storedRecords';
import { CHECKSUMMED_ADDRESS, FAKE_PHRASE_WORDS, FAKE_PRIVATE_KEY } from '../support/testValues';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressElement,
  pressTestId,
} from './helpers';

async function runRowAction(rowIndex, actionName) {
  fireEvent(screen.getAllByTestId('watch-row')[rowIndex], 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(500);
}

function listStoredLabels(keyValueStore) {
  return keyValueStore.getData('plimsoll:watchlist').map(({ label }) => label);
}

describe('row accessibility actions', () => {
  let keyValueStore;

  beforeEach(async () => {
    ({ keyValueStore } = await launchApp(['check-4', 'check-7']));
  });

  test.each([
    ['moveDown', 0, ['check-7', 'check-4']],
    ['moveUp', 1, ['check-7', 'check-4']],
    ['moveUp', 0, ['check-4', 'check-7']],
    ['moveDown', 1, ['check-4', 'check-7']],
  ])('%s on row %i gives %j', async (actionName, rowIndex, expectedLabels) => {
    await runRowAction(rowIndex, actionName);
    expect(listStoredLabels(keyValueStore)).toEqual(expectedLabels);
  });

  test('rename opens the form', async () => {
    await runRowAction(0, 'rename');
    await enterText('label-input', 'Savings');
    await pressTestId('save-address');
    expect(listStoredLabels(keyValueStore)).toEqual(['Savings', 'check-7']);
  });

  test.each([
    ['Cancel', ['check-4', 'check-7']],
    ['Delete', ['check-7']],
  ])('delete, then %s in the native dialog, leaves %j', async (buttonName, expectedLabels) => {
    await runRowAction(0, 'delete');
    await pressButton(buttonName);
    expect(listStoredLabels(keyValueStore)).toEqual(expectedLabels);
  });

  test('a change that cannot be written is reported', async () => {
    keyValueStore.shouldFailWrites = true;
    await runRowAction(0, 'moveDown');
    expect(screen.getByText('Couldn’t save to this device')).toBeOnTheScreen();
  });
});

describe('the address form', () => {
  beforeEach(async () => {
    await launchApp();
    await pressTestId('add-address');
  });

  test('reads the clipboard only when Paste is tapped', async () => {
    getStringAsync.mockResolvedValue(` ${CHECKSUMMED_ADDRESS}\n`);
    expect(getStringAsync).not.toHaveBeenCalled();
    await pressButton('Paste');
    expect(screen.getByTestId('address-input')).toHaveDisplayValue(CHECKSUMMED_ADDRESS);
  });

  test('clears a secret that Paste brings in', async () => {
    getStringAsync.mockResolvedValue(FAKE_PRIVATE_KEY);
    await pressButton('Paste');
    expect(screen.getByTestId('address-input')).toHaveDisplayValue('');
    expect(screen.getByText(/transaction hash.*never needs one/)).toBeOnTheScreen();
  });

  test('keeps no part of a phrase that is typed key by key', async () => {
    for (const character of FAKE_PHRASE_WORDS.join(' ')) {
      await enterText('label-input', screen.getByTestId('label-input').props.value + character);
    }
    expect(screen.getByTestId('label-input')).toHaveDisplayValue('');
    expect(screen.getByText(/never needs one/)).toBeOnTheScreen();
  });

  test('says so when Paste is denied', async () => {
    getStringAsync.mockResolvedValue('');
    await pressButton('Paste');
    expect(screen.getByText(/Nothing was pasted/)).toBeOnTheScreen();
  });

  test('warns about a bad checksum and still allows saving', async () => {
    await enterText('address-input', CHECKSUMMED_ADDRESS.replace('aA', 'Aa'));
    expect(screen.getByText(/checksum/)).toBeOnTheScreen();
    expect(screen.getByTestId('save-address')).toBeEnabled();
  });

  test('asks before discarding an unsaved address', async () => {
    await enterText('address-input', CHECKSUMMED_ADDRESS);
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByText('Add an Ethereum address to start')).toBeOnTheScreen();
  });
});

test.each([
  ['address-input', 'add-address'],
  ['endpoint-input', 'tab-settings'],
])('%s has autofill and suggestions off', async (fieldId, openerId) => {
  await launchApp();
  await pressTestId(openerId);
  expect(screen.getByTestId(fieldId).props).toMatchObject({
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    importantForAutofill: 'no',
  });
});

test('a native donut slice answers a press', async () => {
  await launchApp(['check-5-6']);
  await pressTestId('tab-overview');
  await pressElement(screen.getByTestId('slice-ETH', { includeHiddenElements: true }));
  expect(screen.getByTestId('donut-center')).toHaveTextContent('ETH20,000.00USD');
});

describe('Privacy policy', () => {
  async function openPrivacyPolicy(configuredLink) {
    jest.replaceProperty(publisherLinks, 'privacy', configuredLink);
    await launchApp();
    await pressTestId('tab-settings');
    await pressButton('Privacy policy');
  }

  test('opens the publisher’s link when one is set', async () => {
    await openPrivacyPolicy('https://publisher.example/privacy');
    expect(openURL.mock.calls).toEqual([['https://publisher.example/privacy']]);
  });

  test('opens the bundled text when none is', async () => {
    await openPrivacyPolicy('');
    expect(screen.getByText('What the endpoint sees')).toBeOnTheScreen();
    expect(openURL).not.toHaveBeenCalled();
  });
});

test('the user is told about data from a newer format', async () => {
  await launchApp([], { extraRecords: { 'plimsoll:watchlist': serializeRecord({}, 2) } });
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

test('Borrow warns when the figures disagree with the Comptroller', async () => {
  const { chain } = await launchApp(['check-5-6']);
  const emptyArray = encodeWords(32, 0);
  chain.overrideCall = ({ data }) =>
    data.startsWith(SELECTORS.getAssetsIn) ? emptyArray : undefined;
  await pressTestId('tab-borrow');
  await pressTestId('refresh');
  expect(screen.getByText('These figures may be wrong')).toBeOnTheScreen();
});
