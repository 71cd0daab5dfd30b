import { testAndSaveEndpoint } from '../../../src/services/endpoint';
import { addAddress } from '../../../src/services/watchlist';
import { containsSecret, containsSecretOutsideUrl } from '../../../src/utils/detectSecret';
import { FakeChain } from '../../support/FakeChain';
import { loadScene } from '../../support/fixtures';
import { MemoryStore } from '../../support/MemoryStore';
import {
  CHECKSUMMED_ADDRESS,
  FAKE_PHRASE_WORDS as WORDS,
  FAKE_PRIVATE_KEY as KEY,
} from '../../support/testValues';
import { launchStore } from '../helpers';

test.each([
  KEY,
  `0x${KEY}`,
  `  0X${KEY.toUpperCase()}\n`,
  `PRIVATE_KEY="${KEY}"`,
  `${KEY.slice(0, 32)}\n${KEY.slice(32)}`,
  `${KEY.slice(0, 10)}\u200b${KEY.slice(10)}`,
  `Savings${KEY}`,
  `https://${KEY}`,
  `https://${KEY}/`,
  `https://eth-${KEY}.rpc.example/v2`,
  `https://rpc.example${KEY}`,
  `https://rpc.example/0x${KEY}`,
  `https://rpc.example/v2/apikey${KEY}`,
  WORDS.join(' '),
  WORDS.join(', ').toUpperCase(),
  WORDS.join('\r\n'),
  WORDS.join('-'),
  JSON.stringify(WORDS),
  [...WORDS, ...WORDS].join('\u00a0'),
  WORDS.map((word, index) => `${index + 1}. ${word}`).join('\n'),
  WORDS.map((word, index) => `${index + 1})${word}`).join(''),
  WORDS.map((word, index) => `#${index + 1} ${word}`).join('\t'),
  Array(12).fill('ことば').join('\u3000'),
  `https://rpc.example/${WORDS.join(' ')}`,
])('detects a secret in %j in every field', (text) => {
  expect([containsSecret(text), containsSecretOutsideUrl(text)]).toEqual([true, true]);
});

test.each([
  'Cold wallet 2',
  'my old loan from the bull run',
  '家族の貯金',
  WORDS.slice(1).join(' '),
  CHECKSUMMED_ADDRESS,
  `${CHECKSUMMED_ADDRESS} ${CHECKSUMMED_ADDRESS}`,
  `https://explorer.example/address/${CHECKSUMMED_ADDRESS}#tokens`,
])('accepts %j', (text) => {
  expect(containsSecret(text)).toBe(false);
});

test.each([
  `https://rpc.example/eth/${KEY}`,
  ` https://rpc.example/${KEY}/ `,
  `https://rpc.example?apikey=${KEY}&chain=1`,
  `http://127.0.0.1:8545/${KEY}`,
  `rpc.example/eth/${KEY}`,
  'https://rpc.example/v2/a1b2c3d4e5f6g7h8i9j0k1l2m3n4o5p6',
  'https://quiet-blue-lake.eth-mainnet.rpc.example/5f0c1a2b-aaaa-bbbb-cccc-0123456789ab/',
])('accepts the API key in %j', (url) => {
  expect(containsSecretOutsideUrl(url)).toBe(false);
});

describe('without the form in front', () => {
  test.each([
    ['a key as the address', addAddress({ address: `0x${KEY}`, label: '' })],
    ['a key as the label', addAddress({ address: CHECKSUMMED_ADDRESS, label: KEY })],
    [
      'most of a key as the label',
      addAddress({ address: CHECKSUMMED_ADDRESS, label: KEY.slice(1) }),
    ],
    [
      'a short phrase as the label',
      addAddress({ address: CHECKSUMMED_ADDRESS, label: '山 '.repeat(12) }),
    ],
    ['a key as the endpoint', testAndSaveEndpoint(`https://${KEY}`)],
  ])('neither stores nor sends %s', async (_name, thunk) => {
    const chain = new FakeChain(loadScene('acceptance'));
    const keyValueStore = new MemoryStore();
    const store = await launchStore(chain.createClient, keyValueStore);
    const initialState = store.getState();

    await store.dispatch(thunk);

    expect(store.getState()).toBe(initialState);
    expect(keyValueStore.records).toEqual({});
    expect(chain.urls).toEqual([]);
  });
});
