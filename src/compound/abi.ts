import { SELECTORS, type ViewName } from '../constants/selectors';
import { MANTISSA_ONE } from '../risk/exposure';
import type { AccountLiquidity } from '../type/reading';
import { ReadError } from '../utils/ReadError';

const WORD_LENGTH = 64;
const WORD_BYTES = 32n;
const HEX_WORD = /^[0-9a-fA-F]{64}$/;
const MAX_ADDRESS = (1n << 160n) - 1n;
/** The largest real value, the WBTC price, needs about 110 bits. */
const MAX_AMOUNT = (1n << 128n) - 1n;
/** The protocol has 20 markets. */
const MAX_ARRAY_LENGTH = 32n;

export function encodeCall(view: ViewName, addressArgument?: string): string {
  const encodedArgument = addressArgument?.slice(2).padStart(WORD_LENGTH, '0') ?? '';
  return SELECTORS[view] + encodedArgument;
}

/** Ignores later words, because the cUSDT proxy appends two to its results. */
function decodeWord(data: string, wordIndex: number, maxValue: bigint): bigint {
  const start = '0x'.length + wordIndex * WORD_LENGTH;
  const word = data.slice(start, start + WORD_LENGTH);
  if (!HEX_WORD.test(word)) throw new ReadError('malformed', `word ${wordIndex} is missing`);

  const value = BigInt(`0x${word}`);
  if (value > maxValue) throw new ReadError('malformed', `word ${wordIndex} exceeds ${maxValue}`);
  return value;
}

export function decodeAmount(data: string, wordIndex = 0): bigint {
  return decodeWord(data, wordIndex, MAX_AMOUNT);
}

/** The oracle reports a broken feed as 0. */
export function decodePrice(data: string): bigint | null {
  const price = decodeAmount(data);
  return price === 0n ? null : price;
}

export function decodeBoolean(data: string): boolean {
  return decodeWord(data, 0, 1n) === 1n;
}

export function decodeAddress(data: string, wordIndex = 0): string {
  return `0x${decodeWord(data, wordIndex, MAX_ADDRESS).toString(16).padStart(40, '0')}`;
}

export function decodeAddressSet(data: string): Set<string> {
  if (decodeAmount(data) !== WORD_BYTES) {
    throw new ReadError('malformed', `array offset is not ${WORD_BYTES}`);
  }
  const length = Number(decodeWord(data, 1, MAX_ARRAY_LENGTH));
  const addresses = new Set(Array.from({ length }, (_, index) => decodeAddress(data, 2 + index)));
  if (addresses.size !== length) throw new ReadError('malformed', 'array repeats an address');
  return addresses;
}

/** `markets` returns (isListed, collateralFactor, isComped). */
export function decodeCollateralFactor(data: string): bigint {
  return decodeWord(data, 1, MANTISSA_ONE);
}

export function decodeAccountLiquidity(data: string): AccountLiquidity {
  const errorCode = decodeAmount(data, 0);
  const liquidity = decodeAmount(data, 1);
  const shortfall = decodeAmount(data, 2);
  if (liquidity > 0n && shortfall > 0n) {
    throw new ReadError('malformed', 'liquidity and shortfall are both positive');
  }
  return { errorCode, liquidity, shortfall };
}
