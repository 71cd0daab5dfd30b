import { getLiveBand } from '../../../src/risk/health';
import {
  calculateNetPositionUsd,
  listHoldings,
  listSkippedMarkets,
} from '../../../src/risk/holdings';
import { loadScene } from '../../support/fixtures';
import { encodeWords } from '../../support/sceneReplies';
import { CCOMP, CDAI, CETH, CUSDT } from '../../support/testValues';
import { overrideView, readSceneAccount } from '../helpers';

const acceptance = loadScene('acceptance');
const troubled = loadScene('troubled');
const windDown = loadScene('wind-down');
const NO_RISK_FIGURES = {
  healthFactor: null,
  borrowLimitUsd: null,
  utilization: null,
  netApy: null,
};

function readCheck5(overrideCall) {
  return readSceneAccount(acceptance, 'check-5-6', overrideCall);
}

test.each([
  'balanceOf',
  'borrowBalanceStored',
  'exchangeRateStored',
  'markets',
  'getUnderlyingPrice',
])('a reverted %s in an entered market makes the position incomplete', async (view) => {
  const { snapshot } = await readCheck5(overrideView(view, null, CETH));
  expect(snapshot).toMatchObject({ incompleteReason: 'marketSkipped', ...NO_RISK_FIGURES });
  expect(listSkippedMarkets(snapshot.positions)).toMatchObject([{ symbol: 'ETH' }]);
});

test.each([
  'supplyRatePerBlock',
  'borrowRatePerBlock',
  'getCash',
  'totalBorrows',
  'totalReserves',
  'accrualBlockNumber',
  'isDeprecated',
  'compAccrued',
])('a reverted %s keeps the health factor', async (view) => {
  const { snapshot } = await readCheck5(overrideView(view, null));
  expect(snapshot.healthFactor).toBe('1.5');
  expect(listSkippedMarkets(snapshot.positions)).toEqual([]);
});

test('a reverted balance in a market that is not entered keeps its row and the health factor', async () => {
  const { snapshot } = await readCheck5(overrideView('balanceOf', null, CDAI));
  expect(snapshot).toMatchObject({ healthFactor: '1.5', totalSupplyUsd: '20000' });
  expect(listHoldings(snapshot.positions, 'supply')[0]).toMatchObject({
    position: { symbol: 'DAI' },
    amount: null,
    valueUsd: null,
  });
});

test('a zero COMP price is unknown, not zero', async () => {
  const { snapshot } = await readCheck5(overrideView('getUnderlyingPrice', encodeWords(0), CCOMP));
  expect(snapshot).toMatchObject({ healthFactor: '1.5', compPriceUsd: null });
});

test('a reverted isDeprecated skips a debt in a market whose factor is 0', async () => {
  const { snapshot } = await readSceneAccount(
    windDown,
    'owes-deprecated-usdt',
    overrideView('isDeprecated', null, CUSDT),
  );
  expect(snapshot.incompleteReason).toBe('marketSkipped');
});

test('a debt in a deprecated market is liquidatable even when the position is incomplete', async () => {
  const { snapshot } = await readSceneAccount(
    windDown,
    'owes-deprecated-usdt',
    overrideView('getUnderlyingPrice', null),
  );
  expect([snapshot.incompleteReason, getLiveBand(snapshot)]).toEqual([
    'marketSkipped',
    'liquidatable',
  ]);
});

test.each(['zero-price-debt', 'price-reverts-debt', 'unbundled-debt', 'unbundled-collateral'])(
  'the total debt of %s is unknown',
  async (accountName) => {
    const { snapshot } = await readSceneAccount(troubled, accountName);
    expect([snapshot.totalBorrowUsd, calculateNetPositionUsd(snapshot)]).toEqual([null, null]);
  },
);

test.each(['oracle', 'getAssetsIn'])('a reverted %s fails the read', async (view) => {
  expect(await readCheck5(overrideView(view, null))).toMatchObject({
    snapshot: undefined,
    failure: 'malformed',
  });
});

test.each([
  ['a revert', null],
  ['error 15', encodeWords(15, 0, 0)],
])('%s from getAccountLiquidity makes the position incomplete', async (_name, reply) => {
  const { snapshot } = await readCheck5(overrideView('getAccountLiquidity', reply));
  expect(snapshot).toMatchObject({ incompleteReason: 'comptrollerFailed', ...NO_RISK_FIGURES });
});

describe('a one-wei mismatch with the Comptroller', () => {
  const getWrongLiquidity = overrideView(
    'getAccountLiquidity',
    encodeWords(0, 5000n * 10n ** 18n + 1n, 0),
  );

  test('is read again at a fresh block', async () => {
    let mismatchCount = 0;
    const { snapshot, chain } = await readCheck5((call) =>
      getWrongLiquidity(call) && mismatchCount++ === 0 ? getWrongLiquidity(call) : undefined,
    );
    expect([snapshot.healthFactor, chain.blockNumberCount]).toEqual(['1.5', 2]);
  });

  test('makes the position incomplete the second time', async () => {
    const { snapshot, chain } = await readCheck5(getWrongLiquidity);
    expect(snapshot).toMatchObject({ incompleteReason: 'mismatch', ...NO_RISK_FIGURES });
    expect(chain.blockNumberCount).toBe(2);
  });
});
