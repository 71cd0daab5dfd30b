import { cleanPastedToken } from './cleanInput';
import { hashText } from './hashText';

export type AddressProblem =
  | 'empty'
  | 'missingPrefix'
  | 'wrongLength'
  | 'notHex'
  | 'shortened'
  | 'multipleAddresses'
  | 'name'
  | 'otherChain'
  | 'transferUri'
  | 'linkWithoutAddress';

type Rejection = { problem: AddressProblem };

export type ParsedAddress = { address: string; hasBadChecksum: boolean } | Rejection;

const ADDRESS_DIGIT_COUNT = 40;
const ADDRESS_ANYWHERE = /0x[0-9a-f]{40}/gi;
/** EIP-681, and the mainnet prefixes of EIP-3770 and CAIP-10. */
const ETHEREUM_URI =
  /^(?:ethereum|eth|eip155:1):(?:\/\/|pay-|\s)?([^@/?]*)(?:@([^/?]*))?(\/[^?]+)?/i;
const EXPLORER_LINK = /\/address\/([^/?#]*)/i;
const LINK_QUERY = /\?\S*/g;
const WEB_LINK = /^(https?:\/\/|[\w-]+\.[\w.-]+\/)/i;
const OTHER_URI = /^[a-z][a-z0-9+-]*:\S/i;
const DOTTED_NAME = /^\S+\.[a-z]{2,}$/i;

/** Takes the address out of a URI or an explorer link. */
function extractCandidate(text: string): string | Rejection {
  const uriMatch = ETHEREUM_URI.exec(text);
  if (uriMatch) {
    const [, target = '', chainId = '1', functionName] = uriMatch;
    if (chainId !== '1' && chainId !== '0x1') return { problem: 'otherChain' };
    // With a function name, the first address is a token contract and not the recipient.
    return functionName ? { problem: 'transferUri' } : target;
  }

  const addresses = new Set(text.replace(LINK_QUERY, '').toLowerCase().match(ADDRESS_ANYWHERE));
  if (addresses.size > 1) return { problem: 'multipleAddresses' };

  const linkTarget = EXPLORER_LINK.exec(text)?.[1];
  if (linkTarget) return linkTarget;
  if (WEB_LINK.test(text)) return { problem: 'linkWithoutAddress' };
  if (OTHER_URI.test(text)) return { problem: 'otherChain' };
  return text;
}

function findFormatProblem(candidate: string): AddressProblem | null {
  if (candidate.includes('..')) return 'shortened';
  if (DOTTED_NAME.test(candidate)) return 'name';
  if (!/^0x/i.test(candidate)) return 'missingPrefix';

  const digits = candidate.slice(2);
  if (!/^[0-9a-f]*$/i.test(digits)) return 'notHex';
  return digits.length === ADDRESS_DIGIT_COUNT ? null : 'wrongLength';
}

/** EIP-55. Digits of a single case carry no checksum. */
function hasBadChecksum(digits: string): boolean {
  const lowercaseDigits = digits.toLowerCase();
  if (digits === lowercaseDigits || digits === digits.toUpperCase()) return false;

  const hash = hashText(lowercaseDigits);
  const checksummedDigits = [...lowercaseDigits].map((digit, index) =>
    parseInt(hash.charAt(index), 16) >= 8 ? digit.toUpperCase() : digit,
  );
  return digits !== checksummedDigits.join('');
}

export function parseAddress(input: string): ParsedAddress {
  const text = cleanPastedToken(input);
  if (text === '') return { problem: 'empty' };

  const candidate = extractCandidate(text);
  if (typeof candidate !== 'string') return candidate;

  const problem = findFormatProblem(candidate);
  if (problem) return { problem };
  return { address: candidate.toLowerCase(), hasBadChecksum: hasBadChecksum(candidate.slice(2)) };
}
