import type { FailureKind } from '../type/chain';

/** `detail` must never include the endpoint's URL or any text that it sent. */
export class ReadError extends Error {
  override readonly name = 'ReadError';
  readonly kind: FailureKind;

  constructor(kind: FailureKind, detail: string) {
    super(`${kind}: ${detail}`);
    this.kind = kind;
  }
}

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof ReadError ? error.kind : 'internal';
}
