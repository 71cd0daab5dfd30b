/** Format characters (zero-width spaces, direction marks, soft hyphens) and variation selectors. */
const INVISIBLE_CHARACTERS = /\p{Cf}|[\uFE00-\uFE0F]/gu;
/** Quotes, brackets and punctuation that get copied along from a message or a source file. */
const LEADING_PUNCTUATION = /^["'`“‘<([]{1,3}/;
const TRAILING_PUNCTUATION = /["'`”’>)\].,;]{1,3}$/;
const IPV6_ORIGIN = /^https?:\/\/\[[0-9a-f:.]+\]/i;

/** Also folds the full-width letters and digits of East Asian keyboards. */
export function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** For a single pasted token, such as an address or a URL. */
export function cleanPastedToken(text: string): string {
  const token = normalizeInput(text).replace(LEADING_PUNCTUATION, '');
  // The bracket that closes an IPv6 host is not punctuation.
  const ipv6Origin = IPV6_ORIGIN.exec(token)?.[0] ?? '';
  return (ipv6Origin + token.slice(ipv6Origin.length).replace(TRAILING_PUNCTUATION, '')).trim();
}
