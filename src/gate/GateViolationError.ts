/** Names the broken rule but never the rejected value, which could be a secret. */
export class GateViolationError extends Error {
  override readonly name = 'GateViolationError';
}

export function assertRule(condition: boolean, rule: string): asserts condition {
  if (!condition) throw new GateViolationError(`Request blocked: ${rule}`);
}
