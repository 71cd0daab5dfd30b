import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Keccak-256, as 64 hex digits with no prefix. */
export function hashText(text: string): string {
  return bytesToHex(keccak_256(utf8ToBytes(text)));
}
