import * as fc from 'fast-check';
import { getAddress } from 'viem';

import { parseAddress } from '../../../src/utils/parseAddress';
import { validateAddressForm } from '../../../src/utils/validateAddressForm';
import {
  CHECKSUMMED_ADDRESS as ADDRESS,
  CUSDC,
  FAKE_PRIVATE_KEY,
  PROPERTY_SEED,
} from '../../support/testValues';

const LOWERCASE_ADDRESS = ADDRESS.toLowerCase();

test.each([
  ADDRESS,
  LOWERCASE_ADDRESS,
  ADDRESS.toUpperCase(),
  ` \t${ADDRESS}\r\n`,
  `\ufeff\u202a${ADDRESS}\u202c\u200b\u00a0`,
  `"${ADDRESS}",`,
  `${ADDRESS}.`,
  `０ｘ${ADDRESS.slice(2)}`,
  `ethereum:${ADDRESS}`,
  `Ethereum:${ADDRESS}@1`,
  `ethereum:pay-${ADDRESS}@1?value=1e18`,
  `eth:${ADDRESS}`,
  `eip155:1:${ADDRESS}`,
  `https://explorer.example/address/${ADDRESS}`,
  `https://explorer.example/address/${ADDRESS}/`,
  `explorer.example/address/${ADDRESS}#tokentxns`,
  `https://explorer.example/address/${ADDRESS}?token=${CUSDC}`,
])('reads %j as the address', (input) => {
  expect(parseAddress(input)).toEqual({ address: LOWERCASE_ADDRESS, hasBadChecksum: false });
});

test.each([
  [' ', 'empty'],
  [ADDRESS.slice(2), 'missingPrefix'],
  ['0x123', 'wrongLength'],
  [`${ADDRESS}0`, 'wrongLength'],
  [`0x${FAKE_PRIVATE_KEY}`, 'wrongLength'],
  [`https://explorer.example/address/0x${FAKE_PRIVATE_KEY}`, 'wrongLength'],
  [`${ADDRESS.slice(0, -1)}g`, 'notHex'],
  ['0x5aAe…eAed', 'shortened'],
  ['example.eth', 'name'],
  ['0xexample.eth', 'name'],
  ['ethereum:example.eth', 'name'],
  [`ethereum:${ADDRESS}@137`, 'otherChain'],
  [`ethereum:${ADDRESS}@10`, 'otherChain'],
  [`eip155:10:${ADDRESS}`, 'otherChain'],
  [`arb1:${ADDRESS}`, 'otherChain'],
  [`ethereum:${CUSDC}/transfer?address=${ADDRESS}&uint256=1`, 'transferUri'],
  [`ethereum:${CUSDC}@1/transfer?address=${ADDRESS}`, 'transferUri'],
  [`https://explorer.example/token/${CUSDC}`, 'linkWithoutAddress'],
  [`${ADDRESS}, ${CUSDC}`, 'multipleAddresses'],
])('refuses %j as %s', (input, expectedProblem) => {
  expect(parseAddress(input)).toEqual({ problem: expectedProblem });
});

test('accepts a bad checksum with a warning', () => {
  expect(parseAddress(ADDRESS.replace('aA', 'Aa'))).toEqual({
    address: LOWERCASE_ADDRESS,
    hasBadChecksum: true,
  });
});

test('never warns about an address that viem checksummed', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^0x[0-9a-f]{40}$/), (address) => {
      expect(parseAddress(getAddress(address))).toEqual({ address, hasBadChecksum: false });
    }),
    { seed: PROPERTY_SEED, numRuns: 200 },
  );
});

describe.each(['a', '語', 'e\u0301', 'कि', '😀', '👨‍👩‍👧‍👦', '🇱🇰'])('a label of %s', (character) => {
  test('is kept whole at 32 characters', () => {
    const label = character.repeat(32);
    expect(validateAddressForm({ address: ADDRESS, label }, []).fields.label).toBe(label);
  });

  test('is refused at 33 characters', () => {
    expect(validateAddressForm({ address: ADDRESS, label: character.repeat(33) }, [])).toEqual({
      errors: { label: 'A label can have up to 32 characters.' },
      fields: null,
    });
  });
});

test.each([
  ['  Savings ', 'Savings'],
  ['<b>007</b>', '<b>007</b>'],
  [' \u200b ', null],
])('stores the label %j as %j', (label, expectedLabel) => {
  expect(validateAddressForm({ address: ADDRESS, label }, []).fields.label).toBe(expectedLabel);
});

describe('with 200 addresses saved', () => {
  const watchlist = Array.from({ length: 200 }, (_, index) => ({
    id: String(index),
    address: `0x${String(index).padStart(40, '0')}`,
  }));

  test('another is refused', () => {
    expect(validateAddressForm({ address: ADDRESS, label: '' }, watchlist).errors.address).toMatch(
      'at most 200',
    );
  });

  test('one can still be renamed', () => {
    expect(
      validateAddressForm({ address: watchlist[0].address, label: 'New' }, watchlist, '0').errors,
    ).toEqual({});
  });
});
