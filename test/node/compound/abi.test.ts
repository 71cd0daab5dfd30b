import * as fc from 'fast-check';
import { encodeAbiParameters, encodeFunctionData, parseAbi, parseAbiParameters } from 'viem';

import { decodeAddressSet, decodeAmount, encodeCall } from '../../../src/compound/abi';
import { PROPERTY_SEED } from '../../support/testValues';

const OPTIONS = { seed: PROPERTY_SEED, numRuns: 200 };
const anyAddress = fc.stringMatching(/^0x[0-9a-f]{40}$/);

test('encodes an address argument as viem does', () => {
  const abi = parseAbi(['function balanceOf(address)']);
  fc.assert(
    fc.property(anyAddress, (address) => {
      expect(encodeCall('balanceOf', address)).toBe(encodeFunctionData({ abi, args: [address] }));
    }),
    OPTIONS,
  );
});

test('decodes an amount that viem encoded, whatever follows it', () => {
  const anyAmount = fc.bigInt({ min: 0n, max: 2n ** 128n - 1n });
  fc.assert(
    fc.property(anyAmount, anyAmount, (amount, trailingWord) => {
      const data = encodeAbiParameters(parseAbiParameters('uint256, uint256'), [
        amount,
        trailingWord,
      ]);
      expect(String(decodeAmount(data))).toBe(String(amount));
    }),
    OPTIONS,
  );
});

test('decodes an address array that viem encoded', () => {
  fc.assert(
    fc.property(fc.uniqueArray(anyAddress, { maxLength: 21 }), (addresses) => {
      const data = encodeAbiParameters(parseAbiParameters('address[]'), [addresses]);
      expect([...decodeAddressSet(data)]).toEqual(addresses);
    }),
    OPTIONS,
  );
});
