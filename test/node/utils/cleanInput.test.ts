import { cleanPastedToken } from '../../../src/utils/cleanInput';

test.each([
  ['http://[::1]', 'http://[::1]'],
  ['"http://[::1]",', 'http://[::1]'],
  ['[https://rpc.example]', 'https://rpc.example'],
  ['["https://rpc.example"],', 'https://rpc.example'],
])('cleans %s to %s', (input, expected) => {
  expect(cleanPastedToken(input)).toBe(expected);
});
