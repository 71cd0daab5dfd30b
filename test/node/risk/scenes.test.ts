import { getLiveBand } from '../../../src/risk/health';
import { analyzeLiquidation } from '../../../src/risk/liquidation';
import { calculateMarketUtilization, findMarketInfo } from '../../../src/risk/marketFigures';
import { simulateShocks } from '../../../src/risk/simulateShocks';
import { Decimal } from '../../../src/utils/decimal';
import { FakeChain } from '../../support/FakeChain';
import { loadScene, SCENE_NAMES } from '../../support/fixtures';
import { convertUsdToWei, expectCloseTo, readAccounts } from '../helpers';

const MARKET_FIELDS = [
  'supplyUnderlying',
  'borrowUnderlying',
  'priceUsd',
  'supplyApy',
  'borrowApy',
  'collateralFactor',
];

function isComplete({ expected }) {
  return expected.contract.error === 0 && expected.unbundled.length === 0;
}

describe.each(SCENE_NAMES)('scene %s', (sceneName) => {
  const scene = loadScene(sceneName);
  const completeAccounts = scene.accounts.filter(isComplete);
  let snapshots;

  beforeAll(async () => {
    const { createClient } = new FakeChain(scene);
    ({ snapshots } = await readAccounts(scene.accounts, { createClient }));
  });

  test('an account is incomplete exactly when the Comptroller fails or a market is unbundled', () => {
    const completeNames = Object.keys(snapshots).filter(
      (name) => !snapshots[name].incompleteReason,
    );
    expect(Object.keys(snapshots)).toHaveLength(scene.accounts.length);
    expect(completeNames.sort()).toEqual(completeAccounts.map(({ name }) => name).sort());
  });

  test('an account is liquidatable exactly when the Comptroller allows it', () => {
    const actual = scene.accounts.filter(
      ({ name }) => getLiveBand(snapshots[name]) === 'liquidatable',
    );
    const expected = scene.accounts.filter((account) => account.expected.contract.liquidatable);
    expect(actual.map(({ name }) => name)).toEqual(expected.map(({ name }) => name));
  });

  describe.each(completeAccounts)('$name', ({ name, expected: { contract, spec, shocks } }) => {
    test('limit and debt match to the wei, live and under every recorded shock', () => {
      expect(convertUsdToWei(snapshots[name].borrowLimitUsd)).toBe(contract.borrowLimitWei);
      for (const shock of [{ ...contract, uniform: 0, overrides: {} }, ...shocks]) {
        const { borrowLimitUsd, debtUsd } = simulateShocks(snapshots[name].positions, {
          uniformPercent: shock.uniform,
          overridePercents: shock.overrides,
        });
        expect([borrowLimitUsd, debtUsd].map(convertUsdToWei)).toEqual([
          shock.borrowLimitWei,
          shock.debtWei,
        ]);
      }
    });

    test('health factor and utilization follow from the Comptroller’s integers', () => {
      const limit = new Decimal(contract.borrowLimitWei);
      const debt = new Decimal(contract.debtWei);
      const utilizationWithDebt = limit.isZero() ? '9.99' : debt.dividedBy(limit).toFixed();
      expect(snapshots[name]).toMatchObject(
        debt.isZero()
          ? { healthFactor: null, utilization: '0' }
          : { healthFactor: limit.dividedBy(debt).toFixed(), utilization: utilizationWithDebt },
      );
    });

    test('amounts, prices, totals and APYs match the exact formulas', () => {
      const snapshot = snapshots[name];
      for (const field of ['totalBorrowUsd', 'netApy', 'compAccrued', 'compPriceUsd']) {
        expectCloseTo(snapshot[field], spec[field]);
      }
      if (spec.totalSupplyUsd !== null) expectCloseTo(snapshot.totalSupplyUsd, spec.totalSupplyUsd);

      expect(snapshot.positions).toHaveLength(spec.markets.length);
      for (const market of spec.markets) {
        const position = snapshot.positions.find(
          ({ cTokenAddress }) => cTokenAddress === market.cToken,
        );
        expect(position).toMatchObject({
          symbol: market.symbol,
          isCollateral: market.isCollateral,
        });
        MARKET_FIELDS.forEach((field) => expectCloseTo(position[field], market[field]));
        expectCloseTo(
          calculateMarketUtilization(findMarketInfo(snapshot, market.cToken)),
          market.marketUtilization,
        );
      }
    });

    test('the liquidation shock matches the exact formula', () => {
      const expectedShock =
        contract.liquidatable || contract.debtWei === '0' ? null : spec.liquidationShock;
      const { uniformThreshold } = analyzeLiquidation(snapshots[name]);
      // The exact formula does not truncate as the Comptroller does.
      expectCloseTo(uniformThreshold?.shock ?? null, expectedShock, '1e-9');
    });
  });
});
