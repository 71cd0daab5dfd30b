import * as fc from 'fast-check';

import { BUNDLED_MARKETS } from '../../../src/constants/contracts';
import { buildSnapshot } from '../../../src/risk/buildSnapshot';
import { analyzeLiquidation } from '../../../src/risk/liquidation';
import { simulateShocks } from '../../../src/risk/simulateShocks';
import { Decimal } from '../../../src/utils/decimal';
import { PROPERTY_SEED } from '../../support/testValues';
import { buildMarketReading } from './marketReading';

const ONE = 10n ** 18n;
const OPTIONS = { seed: PROPERTY_SEED, numRuns: 300 };

/** An independent statement of the Comptroller's formula: liquidity minus shortfall. */
function calculateSurplusWei(readings) {
  return readings.reduce((total, reading) => {
    const { collateralFactor, exchangeRate, price, cTokenBalance, borrowBalance } = reading;
    const tokensToDenom = (((collateralFactor * exchangeRate) / ONE) * price) / ONE;
    return total + (tokensToDenom * cTokenBalance) / ONE - (price * borrowBalance) / ONE;
  }, 0n);
}

function generateReading(market) {
  const unit = 10n ** BigInt(market.underlyingDecimals);
  return fc
    .record({
      cTokenBalance: fc.oneof(fc.constant(0n), fc.bigInt({ min: 10n ** 10n, max: 10n ** 15n })),
      borrowBalance: fc.oneof(fc.constant(0n), fc.bigInt({ min: unit, max: 20_000n * unit })),
      exchangeRate: fc.bigInt({ min: 2n * 10n ** 8n * unit, max: 3n * 10n ** 8n * unit }),
      collateralFactor: fc.bigInt({ min: 0n, max: 90n }).map((percent) => percent * 10n ** 16n),
      // The two WBTC markets share one price feed.
      price:
        market.symbol === 'WBTC'
          ? fc.constant(65_432n * 10n ** 28n)
          : fc.bigInt({ min: 10n ** 35n / unit, max: 10n ** 39n / unit }),
    })
    .map((values) => buildMarketReading({ ...market, ...values }));
}

const anyAccount = fc
  .subarray([...BUNDLED_MARKETS], { minLength: 1, maxLength: 8 })
  .chain((markets) => fc.tuple(...markets.map(generateReading)))
  .map((readings) => {
    const surplusWei = calculateSurplusWei(readings);
    const accountLiquidity = {
      errorCode: 0n,
      liquidity: surplusWei > 0n ? surplusWei : 0n,
      shortfall: surplusWei < 0n ? -surplusWei : 0n,
    };
    const reading = {
      blockTimestamp: 0,
      compAccrued: 0n,
      compPrice: null,
      accountLiquidity,
      markets: readings,
    };
    return { readings, snapshot: buildSnapshot(reading, { addressId: 'id' }) };
  });

const anyShockPercent = fc.integer({ min: -18, max: 10 }).map((stepCount) => stepCount * 5);

function expectCrossing(readings, isMoving, priceMultiplier, direction) {
  const isInShortfallAt = (offset) => {
    const movePrice = (price) => BigInt(priceMultiplier.times(offset).times(price).toFixed(0));
    const movedReadings = readings.map((reading) =>
      isMoving(reading) ? { ...reading, price: movePrice(reading.price) } : reading,
    );
    return calculateSurplusWei(movedReadings) < 0n;
  };
  expect({ below: isInShortfallAt('0.999'), above: isInShortfallAt('1.001') }).toEqual({
    below: direction === 'below',
    above: direction === 'above',
  });
}

test('a zero shock gives the live health factor', () => {
  fc.assert(
    fc.property(anyAccount, ({ snapshot }) => {
      const { healthFactor } = simulateShocks(snapshot.positions, {
        uniformPercent: 0,
        overridePercents: {},
      });
      expect(snapshot.incompleteReason).toBeNull();
      expect(healthFactor?.toFixed() ?? null).toBe(snapshot.healthFactor);
    }),
    OPTIONS,
  );
});

test('the health factor crosses 1 at the liquidation shock', () => {
  fc.assert(
    fc.property(anyAccount, ({ readings, snapshot }) => {
      const threshold = analyzeLiquidation(snapshot).uniformThreshold;
      fc.pre(threshold !== null && threshold.shock.isGreaterThan('-0.999'));
      expectCrossing(
        readings,
        (reading) => !reading.isStable,
        threshold.shock.plus(1),
        threshold.direction,
      );
    }),
    OPTIONS,
  );
});

test('the health factor crosses 1 at each liquidation price', () => {
  fc.assert(
    fc.property(anyAccount, ({ readings, snapshot }) => {
      const assets = analyzeLiquidation(snapshot).assets.filter((asset) =>
        asset.threshold?.shock.isGreaterThan('-0.999'),
      );
      fc.pre(assets.length > 0);
      for (const { symbol, livePriceUsd, threshold } of assets) {
        const multiplier = threshold.priceUsd.dividedBy(livePriceUsd);
        expectCrossing(
          readings,
          (reading) => reading.symbol === symbol,
          multiplier,
          threshold.direction,
        );
      }
    }),
    OPTIONS,
  );
});

test('with no liquidation shock, no uniform shock liquidates', () => {
  fc.assert(
    fc.property(anyAccount, anyShockPercent, ({ snapshot }, uniformPercent) => {
      fc.pre(!snapshot.hasShortfall && analyzeLiquidation(snapshot).uniformThreshold === null);
      const { band } = simulateShocks(snapshot.positions, { uniformPercent, overridePercents: {} });
      expect(band).not.toBe('liquidatable');
    }),
    OPTIONS,
  );
});

test('overriding every asset with 0% cancels the slider', () => {
  const overridePercents = Object.fromEntries(BUNDLED_MARKETS.map(({ symbol }) => [symbol, 0]));
  fc.assert(
    fc.property(anyAccount, anyShockPercent, ({ snapshot }, uniformPercent) => {
      const { borrowLimitUsd } = simulateShocks(snapshot.positions, {
        uniformPercent,
        overridePercents,
      });
      expect(borrowLimitUsd).toEqual(new Decimal(snapshot.borrowLimitUsd));
    }),
    OPTIONS,
  );
});
