import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** Hermes has no Web Crypto, which nanoid uses by default. */
export const createId: () => string = customRandom(urlAlphabet, 21, getRandomBytes);
