import { SELECTORS } from '../../../src/constants/selectors';
import { createRpcClientFactory } from '../../../src/rpc/createRpcClientFactory';
import { FakeEndpoint } from '../../support/FakeEndpoint';
import { loadFixture, loadScene } from '../../support/fixtures';
import { serveEndpoint } from '../../support/loopbackServer';
import { CUSDC } from '../../support/testValues';

const scene = loadScene('acceptance');
const CALL_DATA = ['exchangeRateStored', 'getCash', 'totalBorrows', 'borrowRatePerBlock'].map(
  (view) => SELECTORS[view],
);
const RECORDED_RESULTS = CALL_DATA.map((data) => scene.calls[CUSDC][data]);

/** Makes four calls through axios. Only the first response is the provider's. */
async function replayCase({ scope, httpStatus, body }) {
  const endpoint = new FakeEndpoint(scene);
  endpoint.overrideResponse = (payload) => {
    if (endpoint.payloads.length > 1) return undefined;
    const otherReplies = payload.slice(1).map((request) => endpoint.buildReply(request));
    return { status: httpStatus, body: scope === 'whole' ? body : [body, ...otherReplies] };
  };

  const server = await serveEndpoint(endpoint);
  try {
    const client = createRpcClientFactory()({
      url: server.url,
      signal: new AbortController().signal,
    });
    const results = await Promise.all(
      CALL_DATA.map((data) => client.call(CUSDC, data, scene.blockNumber)),
    );
    return { results, resentSizes: endpoint.listBatchSizes().slice(1).sort() };
  } finally {
    await server.close();
  }
}

function getExpectedOutcome(replyCase) {
  return {
    'skip-market': { results: [null, ...RECORDED_RESULTS.slice(1)], resentSizes: [] },
    'split-batch': { results: RECORDED_RESULTS, resentSizes: [1, 3] },
    retry: { results: RECORDED_RESULTS, resentSizes: [replyCase.scope === 'whole' ? 4 : 1] },
  }[replyCase.expect];
}

test.concurrent.each(loadFixture('provider-replies'))('$name: $expect', async (replyCase) => {
  expect(await replayCase(replyCase)).toEqual(getExpectedOutcome(replyCase));
});
