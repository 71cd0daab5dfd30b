import { COMPTROLLER_ADDRESS, MARKETS_BY_ADDRESS } from '../constants/contracts';
import { isRecord } from '../utils/json';
import { ALLOWED_METHODS, ALLOWED_VIEWS, type AllowedMethod, type ViewRule } from './allowList';
import { assertRule } from './GateViolationError';

const ADDRESS = /^0x[0-9a-f]{40}$/;
const ADDRESS_WORD = /^0{24}[0-9a-f]{40}$/;
const BLOCK_NUMBER = /^0x(0|[1-9a-f][0-9a-f]{0,11})$/;
const SELECTOR_LENGTH = '0x12345678'.length;

function matchesPattern(value: unknown, pattern: RegExp): value is string {
  return typeof value === 'string' && pattern.test(value);
}

function hasExactKeys(value: unknown, keys: string[]): value is Record<string, unknown> {
  return (
    isRecord(value) &&
    Object.keys(value).length === keys.length &&
    keys.every((key) => key in value)
  );
}

function isAllowedTarget(to: string, rule: ViewRule): boolean {
  switch (rule.target) {
    case 'comptroller':
      return to === COMPTROLLER_ADDRESS;
    case 'cToken':
      return MARKETS_BY_ADDRESS.has(to);
    case 'oracle':
      return true;
  }
}

function isAllowedArgument(encodedArgument: string, rule: ViewRule): boolean {
  if (rule.argument === 'none') return encodedArgument === '';
  if (!ADDRESS_WORD.test(encodedArgument)) return false;
  return rule.argument === 'account' || MARKETS_BY_ADDRESS.has(`0x${encodedArgument.slice(-40)}`);
}

function assertNoParams(params: unknown[]): void {
  assertRule(params.length === 0, 'params must be empty');
}

function assertBlockParams(params: unknown[]): void {
  const [block, includeTransactions] = params;
  assertRule(params.length === 2 && includeTransactions === false, 'params must be [block, false]');
  assertRule(matchesPattern(block, BLOCK_NUMBER), 'block must be a hex number');
}

function assertCallParams(params: unknown[]): void {
  const [call, block] = params;
  assertRule(params.length === 2, 'params must be [call, block]');
  assertRule(matchesPattern(block, BLOCK_NUMBER), 'block must be a hex number');
  assertRule(hasExactKeys(call, ['to', 'data']), 'call must have exactly `to` and `data`');

  const { to, data } = call;
  assertRule(matchesPattern(to, ADDRESS), '`to` must be a lowercase address');
  assertRule(typeof data === 'string', '`data` must be a string');

  const rule = ALLOWED_VIEWS.get(data.slice(0, SELECTOR_LENGTH));
  assertRule(rule !== undefined, 'selector must be an allowed view');
  assertRule(isAllowedTarget(to, rule), `\`to\` must be of kind ${rule.target}`);
  assertRule(
    isAllowedArgument(data.slice(SELECTOR_LENGTH), rule),
    `argument must be of kind ${rule.argument}`,
  );
}

const PARAM_ASSERTIONS: Record<AllowedMethod, (params: unknown[]) => void> = {
  eth_blockNumber: assertNoParams,
  eth_chainId: assertNoParams,
  eth_getBlockByNumber: assertBlockParams,
  eth_call: assertCallParams,
};

function assertRequest(request: unknown): void {
  assertRule(
    hasExactKeys(request, ['jsonrpc', 'id', 'method', 'params']),
    'request must have exactly `jsonrpc`, `id`, `method` and `params`',
  );
  const { jsonrpc, id, params } = request;
  assertRule(jsonrpc === '2.0', '`jsonrpc` must be "2.0"');
  assertRule(Number.isSafeInteger(id) && Number(id) > 0, '`id` must be a positive integer');
  assertRule(Array.isArray(params), '`params` must be an array');

  const method = ALLOWED_METHODS.find((allowedMethod) => allowedMethod === request.method);
  assertRule(method !== undefined, '`method` must be an allowed read');
  PARAM_ASSERTIONS[method](params);
}

/** Throws `GateViolationError` unless `payload` is an allowed read, or a batch of only those. */
export function assertReadOnly(payload: unknown): void {
  const requests: unknown[] = Array.isArray(payload) ? payload : [payload];
  assertRule(requests.length > 0, 'batch must not be empty');
  requests.forEach(assertRequest);
}
