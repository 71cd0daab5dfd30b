import axios from 'axios';

import { ReadError } from '../utils/ReadError';
import { assertReadOnly } from './assertReadOnly';
import { findUrlProblem } from './findUrlProblem';
import { assertRule } from './GateViolationError';

export interface HttpResponse {
  status: number;
  body: string;
}

/** The app's only network call. */
export async function sendRequest(
  url: string,
  payload: object,
  signal: AbortSignal,
): Promise<HttpResponse> {
  const urlProblem = findUrlProblem(url);
  assertRule(urlProblem === null, `\`url\` is not allowed (${urlProblem})`);

  // The serialized body is what gets checked, so a getter or `toJSON` cannot change it afterwards.
  const body = JSON.stringify(payload);
  assertReadOnly(JSON.parse(body));

  try {
    const response = await axios.post<string>(url, body, {
      headers: { 'Content-Type': 'application/json' },
      responseType: 'text',
      // A refusal's body says whether to split the batch, whatever its status.
      validateStatus: () => true,
      // React Native sends and stores cookies unless this is false.
      withCredentials: false,
      withXSRFToken: false,
      signal,
    });
    return { status: response.status, body: response.data };
  } catch {
    // The axios error is dropped because it contains the URL, and so any API key.
    throw new ReadError('unreachable', 'no HTTP response');
  }
}
