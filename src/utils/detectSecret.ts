import { normalizeInput } from './cleanInput';

export const SECRET_MESSAGE =
  'That looked like a private key, a transaction hash or a recovery phrase, so it was cleared. Plimsoll never needs one.';

const MIN_PHRASE_WORD_COUNT = 12;
const PRIVATE_KEY = /[0-9a-f]{64}/i;
const WORD = /[\p{L}\p{M}]+/u;
/** Digits alone do not separate words, or an API key such as `a1b2c3…` would be a phrase. */
const WORD_SEPARATOR = /[\s,;|、-]|\d[.):]/;
const URL_WITH_PATH = /^\W?(https?:\/\/[^\s/?]+|[\w-]+\.[^\s/?]+)([/?]\S*)$/i;
/** Exactly 64 hex digits, with a delimiter before them and no `0x`. */
const HEX_API_KEY = /[/=_-][0-9a-f]{64}(?![0-9a-z])/gi;

function containsPrivateKey(text: string): boolean {
  // A key may be wrapped over lines or written in groups.
  return PRIVATE_KEY.test(text.replace(/\s/g, ''));
}

function containsRecoveryPhrase(text: string): boolean {
  const gapsBetweenWords = text.split(WORD).slice(1, -1);
  let wordCount = 1;
  for (const gap of gapsBetweenWords) {
    wordCount = WORD_SEPARATOR.test(gap) ? wordCount + 1 : 1;
    if (wordCount >= MIN_PHRASE_WORD_COUNT) return true;
  }
  return false;
}

export function containsSecret(input: string): boolean {
  const text = normalizeInput(input);
  return containsPrivateKey(text) || containsRecoveryPhrase(text);
}

/** Some providers issue API keys of 64 hex digits, so those are allowed in a URL's path or query. */
export function containsSecretOutsideUrl(input: string): boolean {
  const urlMatch = URL_WITH_PATH.exec(normalizeInput(input));
  if (!urlMatch) return containsSecret(input);

  const [, origin = '', pathAndQuery = ''] = urlMatch;
  return containsSecret(origin + pathAndQuery.replace(HEX_API_KEY, '/'));
}
