import { inspect } from 'node:util';

import axios from 'axios';
import * as fc from 'fast-check';
import { toFunctionSelector } from 'viem';

import { ALLOWED_METHODS, ALLOWED_VIEWS } from '../../../src/gate/allowList';
import { findUrlProblem } from '../../../src/gate/findUrlProblem';
import { sendRequest } from '../../../src/gate/sendRequest';
import { FakeEndpoint } from '../../support/FakeEndpoint';
import { loadScene } from '../../support/fixtures';
import { encodeWords } from '../../support/sceneReplies';
import { CETH, COMPTROLLER, FAKE_PRIVATE_KEY, PROPERTY_SEED } from '../../support/testValues';
import { startServer } from '../helpers';

const VIEWS = [
  ['getAssetsIn(address)', 'comptroller', 'account'],
  ['markets(address)', 'comptroller', 'cToken'],
  ['compAccrued(address)', 'comptroller', 'account'],
  ['getAccountLiquidity(address)', 'comptroller', 'account'],
  ['oracle()', 'comptroller', 'none'],
  ['isDeprecated(address)', 'comptroller', 'cToken'],
  ['balanceOf(address)', 'cToken', 'account'],
  ['borrowBalanceStored(address)', 'cToken', 'account'],
  ['exchangeRateStored()', 'cToken', 'none'],
  ['supplyRatePerBlock()', 'cToken', 'none'],
  ['borrowRatePerBlock()', 'cToken', 'none'],
  ['getCash()', 'cToken', 'none'],
  ['totalBorrows()', 'cToken', 'none'],
  ['totalReserves()', 'cToken', 'none'],
  ['accrualBlockNumber()', 'cToken', 'none'],
  ['getUnderlyingPrice(address)', 'oracle', 'cToken'],
];
const WRITE_SELECTORS = [
  'transfer(address,uint256)',
  'approve(address,uint256)',
  'borrow(uint256)',
  'claimComp(address)',
  'exitMarket(address)',
  'mint()',
].map(toFunctionSelector);
const OTHER_METHODS = [
  'eth_sendTransaction',
  'eth_sendRawTransaction',
  'eth_sign',
  'personal_sign',
  'eth_accounts',
  'eth_getBalance',
  'constructor',
];

const OTHER_ADDRESS = `0x${'ab'.repeat(20)}`;
const TARGETS = { comptroller: COMPTROLLER, cToken: CETH, oracle: OTHER_ADDRESS };
const ARGUMENTS = { none: [], account: [OTHER_ADDRESS], cToken: [CETH] };
const VIOLATION = { name: 'GateViolationError' };

function buildRequest(method, params) {
  return { jsonrpc: '2.0', id: 1, method, params };
}

function changeCall(request, changes) {
  return { ...request, params: [{ ...request.params[0], ...changes }, request.params[1]] };
}

const VALID_CALLS = VIEWS.map(([signature, target, argument]) => {
  const data = toFunctionSelector(signature) + encodeWords(...ARGUMENTS[argument]).slice(2);
  return buildRequest('eth_call', [{ to: TARGETS[target], data }, '0x10']);
});
const BLOCK_NUMBER_REQUEST = buildRequest('eth_blockNumber', []);
const VALID_REQUESTS = [
  ...VALID_CALLS,
  BLOCK_NUMBER_REQUEST,
  buildRequest('eth_chainId', []),
  buildRequest('eth_getBlockByNumber', ['0x10', false]),
];

function generateMutations(requests, valueArbitrary, mutateRequest) {
  return fc
    .tuple(fc.constantFrom(...requests), valueArbitrary)
    .map(([request, value]) => mutateRequest(request, value, request.params[0]?.data));
}

const anyAddress = fc.stringMatching(/^0x[0-9a-f]{40}$/);
const extraField = fc.constantFrom('from', 'value', 'gas', 'input', 'label', 'nonce');
const invalidBlock = fc.constantFrom(
  'latest',
  'pending',
  '0x',
  '0x010',
  16,
  null,
  { blockHash: '0x1' },
  `0x1${FAKE_PRIVATE_KEY}`,
);

const INVALID_REQUESTS = {
  'another method': generateMutations(
    VALID_REQUESTS,
    fc.oneof(fc.constantFrom(...OTHER_METHODS), fc.jsonValue()),
    (request, method) => ({ ...request, method }),
  ),
  'another letter case': generateMutations(
    VALID_REQUESTS,
    fc.integer({ min: 1, max: 20 }),
    (request, length) => ({
      ...request,
      method: request.method.slice(0, length).toUpperCase() + request.method.slice(length),
    }),
  ),
  'an extra request field': generateMutations(VALID_REQUESTS, extraField, (request, field) => ({
    ...request,
    [field]: '0x1',
  })),
  'an extra call field': generateMutations(VALID_CALLS, extraField, (request, field) =>
    changeCall(request, { [field]: '0x1' }),
  ),
  'an extra parameter': generateMutations(VALID_REQUESTS, fc.jsonValue(), (request, value) => ({
    ...request,
    params: [...request.params, value],
  })),
  'text as its id': generateMutations(VALID_REQUESTS, fc.string(), (request, id) => ({
    ...request,
    id,
  })),
  'a write selector': generateMutations(
    VALID_CALLS,
    fc.constantFrom(...WRITE_SELECTORS),
    (request, selector, data) => changeCall(request, { data: selector + data.slice(10) }),
  ),
  'trailing bytes': generateMutations(
    VALID_CALLS,
    fc.stringMatching(/^([0-9a-f]{2}){1,40}$/),
    (request, bytes, data) => changeCall(request, { data: data + bytes }),
  ),
  'another contract': generateMutations(
    VALID_CALLS.filter((_, index) => VIEWS[index][1] !== 'oracle'),
    anyAddress,
    (request, to) => changeCall(request, { to }),
  ),
  'an unbundled cToken': generateMutations(
    VALID_CALLS.filter((_, index) => VIEWS[index][2] === 'cToken'),
    anyAddress,
    (request, address, data) =>
      changeCall(request, { data: data.slice(0, -40) + address.slice(2) }),
  ),
  'a block that is not a number': generateMutations(
    VALID_CALLS,
    invalidBlock,
    (request, block) => ({ ...request, params: [request.params[0], block] }),
  ),
};

const scene = loadScene('acceptance');
const { signal } = new AbortController();
let endpoint;
let server;

beforeEach(async () => {
  endpoint = new FakeEndpoint(scene);
  server = await startServer(endpoint);
});

test('allows exactly four methods', () => {
  expect(ALLOWED_METHODS).toEqual([
    'eth_blockNumber',
    'eth_chainId',
    'eth_getBlockByNumber',
    'eth_call',
  ]);
});

test('allows exactly sixteen views', () => {
  expect([...ALLOWED_VIEWS]).toEqual(
    VIEWS.map(([signature, target, argument]) => [
      toFunctionSelector(signature),
      { target, argument },
    ]),
  );
});

test('sends every allowed read unchanged', async () => {
  await sendRequest(server.url, VALID_REQUESTS, signal);
  expect(endpoint.payloads).toEqual([VALID_REQUESTS]);
});

test.each(Object.entries(INVALID_REQUESTS))(
  'blocks any payload in which one request has %s',
  async (_name, invalidRequest) => {
    const validRequests = fc.subarray(VALID_REQUESTS, { maxLength: 2 });
    await fc.assert(
      fc.asyncProperty(
        validRequests,
        invalidRequest,
        validRequests,
        async (before, request, after) => {
          await expect(sendRequest(server.url, request, signal)).rejects.toMatchObject(VIOLATION);
          const batch = [...before, request, ...after];
          await expect(sendRequest(server.url, batch, signal)).rejects.toMatchObject(VIOLATION);
        },
      ),
      { seed: PROPERTY_SEED, numRuns: 250 },
    );
    expect(endpoint.payloads).toEqual([]);
  },
);

test.each([
  ['an empty batch', []],
  ['a nested batch', [[BLOCK_NUMBER_REQUEST]]],
  ['a block with transactions', buildRequest('eth_getBlockByNumber', ['0x10', true])],
  ['a Comptroller view sent to a cToken', changeCall(VALID_CALLS[0], { to: CETH })],
  ['a cToken view sent to the Comptroller', changeCall(VALID_CALLS[6], { to: COMPTROLLER })],
  [
    '32 bytes in place of an address',
    changeCall(VALID_CALLS[6], { data: `0x70a08231${FAKE_PRIVATE_KEY}` }),
  ],
  [
    'a request that serializes to a write',
    Object.assign(
      Object.create({ toJSON: () => buildRequest('eth_sign', []) }),
      BLOCK_NUMBER_REQUEST,
    ),
  ],
])('blocks %s', async (_name, payload) => {
  await expect(sendRequest(server.url, payload, signal)).rejects.toMatchObject(VIOLATION);
  expect(endpoint.payloads).toEqual([]);
});

test.each([
  ['https://rpc.example/v2/key?token=1', null],
  ['HTTPS://RPC.EXAMPLE', null],
  ['http://localhost:8545', null],
  ['http://127.0.0.1:8545/', null],
  ['http://[::1]:8545', null],
  ['http://rpc.example', 'notHttps'],
  ['http://localhost.example', 'notHttps'],
  ['http://127.0.0.1.example', 'notHttps'],
  ['http://localhost@rpc.example', 'hasCredentials'],
  ['https://user:password@rpc.example', 'hasCredentials'],
  ['http://localhost\\@rpc.example', 'invalidUrl'],
  ['wss://rpc.example', 'invalidUrl'],
  ['localhost:8545', 'invalidUrl'],
  ['https:rpc.example', 'invalidUrl'],
  ['https://', 'invalidUrl'],
  ['not a url', 'invalidUrl'],
])('classifies the URL %s as %s', (url, expectedProblem) => {
  expect(findUrlProblem(url)).toBe(expectedProblem);
});

test('blocks a cleartext URL before it reaches axios', async () => {
  const post = jest.spyOn(axios, 'post').mockResolvedValue({ status: 200, data: '' });
  await expect(
    sendRequest('http://rpc.example', BLOCK_NUMBER_REQUEST, signal),
  ).rejects.toMatchObject(VIOLATION);
  expect(post).not.toHaveBeenCalled();
});

test('disables cookies and sets no header but the content type', async () => {
  const post = jest.spyOn(axios, 'post');
  await sendRequest(server.url, BLOCK_NUMBER_REQUEST, signal);
  const [, , config] = post.mock.calls[0];
  expect(config.withCredentials).toBe(false);
  expect(config.headers).toEqual({ 'Content-Type': 'application/json' });
});

test('keeps the API key out of a transport error', async () => {
  const url = `${server.url}/v2/secret-api-key`;
  const error = await sendRequest(url, BLOCK_NUMBER_REQUEST, AbortSignal.abort()).catch(
    (caught) => caught,
  );
  expect(error.kind).toBe('unreachable');
  expect(inspect(error, { depth: null })).not.toContain('secret-api-key');
});
