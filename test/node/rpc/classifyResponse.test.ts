import { classifyResponse } from '../../../src/rpc/classifyResponse';
import { encodeWords } from '../../support/sceneReplies';

const WORD = encodeWords(7);
const CALLS = Array(2).fill({ method: 'eth_call', params: [] });
const SECOND_REPLY = { id: 2, result: WORD };

function getAnswers(calls, body, status = 200) {
  return classifyResponse(calls, { status, body: JSON.stringify(body) }).answers;
}

test.each([
  ['an id echoed as a string', [{ id: '1', result: WORD }], WORD],
  ['a null error beside a result', [{ id: 1, result: WORD, error: null }], WORD],
  [
    'a repeated id',
    [
      { id: 1, result: WORD },
      { id: 1, result: WORD },
      { id: 1, result: WORD },
    ],
    undefined,
  ],
  ['a null id', [{ id: null, result: WORD }], undefined],
  ['an unknown id', [{ id: 9, result: WORD }], undefined],
  ['a partial word', [{ id: 1, result: '0x07' }], undefined],
  [
    'a result beside an error',
    [{ id: 1, result: WORD, error: { message: 'internal' } }],
    undefined,
  ],
  [
    'the revert code without its wording',
    [{ id: 1, error: { code: 3, message: 'oops' } }],
    undefined,
  ],
  ['panic data as a result', [{ id: 1, result: `0x4e487b71${WORD.slice(2)}` }], null],
])('%s', (_name, replies, expectedAnswer) => {
  expect(getAnswers(CALLS, [SECOND_REPLY, ...replies])).toEqual([expectedAnswer, WORD]);
});

test('a result under HTTP 500 answers nothing', () => {
  expect(getAnswers(CALLS, [{ id: 1, result: WORD }, SECOND_REPLY], 500)).toEqual([
    undefined,
    undefined,
  ]);
});

test.each([
  ['the requested block', { number: '0x10', timestamp: '0x64' }, 100],
  ['another block', { number: '0x11', timestamp: '0x64' }, undefined],
  ['a missing block', null, undefined],
  ['an absurd timestamp', { number: '0x10', timestamp: '0xffffffffffffffff' }, undefined],
])('eth_getBlockByNumber with %s', (_name, result, expectedAnswer) => {
  const call = { method: 'eth_getBlockByNumber', params: ['0x10', false] };
  expect(getAnswers([call], { id: 1, result })).toEqual([expectedAnswer]);
});
