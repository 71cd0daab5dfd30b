import { MAX_URL_LENGTH } from '../constants/limits';

export type UrlProblem = 'tooLong' | 'invalidUrl' | 'notHttps' | 'hasCredentials';

// The URL parser alone accepts `localhost:8545` and `https:host`. Parsers disagree on backslashes.
const ABSOLUTE_HTTP_URL = /^https?:\/\/[^\s\\/?#][^\s\\]*$/i;
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

export function findUrlProblem(url: string): UrlProblem | null {
  if (url.length > MAX_URL_LENGTH) return 'tooLong';
  if (!ABSOLUTE_HTTP_URL.test(url) || !URL.canParse(url)) return 'invalidUrl';

  const { protocol, hostname, username, password } = new URL(url);
  if (username !== '' || password !== '') return 'hasCredentials';
  if (protocol !== 'https:' && !LOOPBACK_HOSTNAME.test(hostname)) return 'notHttps';
  return null;
}
