import type { FailureKind } from '../type/chain';

/** Fixed sentences: no text from the endpoint, and no part of its URL, reaches the screen. */
export const FAILURE_MESSAGES: Record<FailureKind, string> = {
  timeout: 'The endpoint took too long to answer.',
  unreachable: 'The endpoint can’t be reached.',
  rateLimited: 'The endpoint is limiting requests.',
  lagging: 'The endpoint is behind the chain.',
  refused: 'The endpoint gave no usable answer.',
  malformed: 'The endpoint sent figures that can’t be right.',
  cancelled: 'The request was cancelled.',
  endpointUnknown: 'Your saved endpoint can’t be read, so nothing was sent.',
  internal: 'Something went wrong inside Plimsoll.',
};
