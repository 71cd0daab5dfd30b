const SELECTOR_LENGTH = 10;

export function getAccount(scene, name) {
  const account = scene.accounts.find((candidate) => candidate.name === name);
  if (!account) throw new Error(`Scene ${scene.name} has no account named ${name}`);
  return account;
}

export function encodeWords(...values) {
  return `0x${values.map((value) => BigInt(value).toString(16).padStart(64, '0')).join('')}`;
}

/** Returns a hex result, `{ revert }`, or undefined when no such call was recorded. */
export function findReply(scene, to, data) {
  const replies = scene.calls[to] ?? {};
  if (data in replies) return replies[data];
  const emptyAccountArgument = encodeWords(getAccount(scene, 'empty').address).slice(2);
  return replies[data.slice(0, SELECTOR_LENGTH) + emptyAccountArgument];
}
