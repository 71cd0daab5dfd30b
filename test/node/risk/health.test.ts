import { getLiveBand } from '../../../src/risk/health';
import { analyzeLiquidation } from '../../../src/risk/liquidation';
import { simulateShocks } from '../../../src/risk/simulateShocks';
import { assessUnbookedInterest } from '../../../src/risk/unbookedInterest';
import { formatLiveHealthFactor } from '../../../src/utils/format';
import { loadScene } from '../../support/fixtures';
import { encodeWords } from '../../support/sceneReplies';
import { expectCloseTo, overrideView, readSceneAccount } from '../helpers';

const scenes = Object.fromEntries(
  ['acceptance', 'edges', 'troubled', 'wind-down'].map((name) => [name, loadScene(name)]),
);

test.each([
  ['edges', 'hf-exactly-2', '2.00', 'healthy'],
  ['edges', 'hf-one-wei-under-2', '1.99', 'caution'],
  ['edges', 'hf-exactly-1.2', '1.20', 'caution'],
  ['edges', 'hf-one-wei-under-1.2', '1.19', 'atRisk'],
  ['edges', 'hf-exactly-1', '1.00', 'atRisk'],
  ['edges', 'hf-one-wei-under-1', '0.99', 'liquidatable'],
  ['edges', 'truncated-one-wei-under-1', '0.99', 'liquidatable'],
  ['edges', 'debt-zero-limit', '0.00', 'liquidatable'],
  ['edges', 'dust-debt', '∞', 'healthy'],
  ['edges', 'entered-zero-balance', '∞', null],
  ['edges', 'empty', '∞', null],
  ['troubled', 'zero-price-debt', 'Incomplete', null],
  ['troubled', 'zero-price-entered-only', 'Incomplete', null],
  ['troubled', 'unbundled-collateral', 'Incomplete', null],
  ['troubled', 'unbundled-debt', 'Incomplete', 'liquidatable'],
  ['wind-down', 'owes-deprecated-usdt', '3.01', 'liquidatable'],
])('%s/%s reads %s in band %s', async (sceneName, accountName, expectedText, expectedBand) => {
  const { snapshot } = await readSceneAccount(scenes[sceneName], accountName);
  expect([formatLiveHealthFactor(snapshot), getLiveBand(snapshot)]).toEqual([
    expectedText,
    expectedBand,
  ]);
});

test('a debt in a deprecated market stays liquidatable under a price rise', async () => {
  const { snapshot } = await readSceneAccount(scenes['wind-down'], 'owes-deprecated-usdt');
  const { band } = simulateShocks(snapshot.positions, { uniformPercent: 50, overridePercents: {} });
  expect(band).toBe('liquidatable');
});

test('check 5 is liquidated below 1,333.33 for ETH or above 1.50 for USDC', async () => {
  const { snapshot } = await readSceneAccount(scenes.acceptance, 'check-5-6');
  const thresholds = analyzeLiquidation(snapshot).assets.map(({ symbol, threshold }) => [
    symbol,
    threshold.direction,
    threshold.priceUsd.toFixed(2),
  ]);
  expect(thresholds).toEqual([
    ['ETH', 'below', '1333.33'],
    ['USDC', 'above', '1.50'],
  ]);
});

test('both WBTC markets share one liquidation price', async () => {
  const { snapshot } = await readSceneAccount(scenes.edges, 'both-wbtc');
  const wbtcAssets = analyzeLiquidation(snapshot).assets.filter(({ symbol }) => symbol === 'WBTC');
  expect(wbtcAssets).toHaveLength(1);
  // WBTC is the only collateral and the health factor is 1.70998.
  expectCloseTo(wbtcAssets[0].threshold.shock, '-0.4152', '1e-4');
});

describe('interest not yet booked, on check 5 at 1e-7 a block', () => {
  async function assessAfter(idleBlockCount) {
    const overrideRate = overrideView('borrowRatePerBlock', encodeWords(10n ** 11n));
    const overrideAccrual = overrideView(
      'accrualBlockNumber',
      encodeWords(scenes.acceptance.blockNumber - idleBlockCount),
    );
    const { snapshot } = await readSceneAccount(
      scenes.acceptance,
      'check-5-6',
      (call) => overrideRate(call) ?? overrideAccrual(call),
    );
    return assessUnbookedInterest(snapshot);
  }

  test.each([
    [50_000, 'negligible', undefined],
    [2_000_000, 'lower', '1.25'],
    [5_000_000, 'lower', '1'],
    [10_000_000, 'liquidatable', '0.75'],
  ])('after %i idle blocks is %s', async (idleBlockCount, expectedKind, expectedHealthFactor) => {
    const effect = await assessAfter(idleBlockCount);
    expect([effect.kind, effect.healthFactor?.toFixed()]).toEqual([
      expectedKind,
      expectedHealthFactor,
    ]);
  });
});

test('any unbooked interest opens a health factor of exactly 1 to liquidation', async () => {
  const { snapshot } = await readSceneAccount(scenes.edges, 'hf-exactly-1');
  expect(assessUnbookedInterest(snapshot).kind).toBe('liquidatable');
});

test('unbooked interest is unknown when the borrow rate reverts', async () => {
  const { snapshot } = await readSceneAccount(scenes.troubled, 'rates-revert-debt');
  expect(assessUnbookedInterest(snapshot).kind).toBe('unknown');
});
