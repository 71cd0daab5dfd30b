import {
  decodeAccountLiquidity,
  decodeAddressSet,
  decodeAmount,
  decodeCollateralFactor,
} from '../../../src/compound/abi';
import { buildMarketPosition } from '../../../src/risk/buildMarketRecords';
import { calculateExposure, listEnteredMarkets } from '../../../src/risk/exposure';
import {
  calculateHealthFactor,
  calculateUtilization,
  classifyHealth,
} from '../../../src/risk/health';
import { listHoldings, sumKnownValuesUsd } from '../../../src/risk/holdings';
import { findThreshold } from '../../../src/risk/liquidation';
import { calculateMarketUtilization } from '../../../src/risk/marketFigures';
import { Decimal } from '../../../src/utils/decimal';
import { loadFixture } from '../../support/fixtures';
import { expectCloseTo } from '../helpers';
import { buildMarketReading } from './marketReading';

const { markets, samples } = loadFixture('mainnet-samples');

function buildPosition(marketName, values) {
  return buildMarketPosition(
    buildMarketReading({ cTokenAddress: markets[marketName], ...values }),
    'id',
  );
}

function buildAccountPositions({ enteredMarkets, notRecorded }) {
  return Object.entries(enteredMarkets).map(([marketName, replies]) => {
    const assumedFactor = new Decimal(notRecorded?.collateralFactors[marketName] ?? 0);
    return buildPosition(marketName, {
      cTokenBalance: decodeAmount(replies.getAccountSnapshot, 1),
      borrowBalance: decodeAmount(replies.getAccountSnapshot, 2),
      exchangeRate: decodeAmount(replies.getAccountSnapshot, 3),
      price: decodeAmount(replies.getUnderlyingPrice),
      collateralFactor: replies.markets
        ? decodeCollateralFactor(replies.markets)
        : BigInt(assumedFactor.shiftedBy(18).toFixed()),
    });
  });
}

test('converts the documented rate to an APY', () => {
  const { input, expected } = samples['docs-rate-to-apy'];
  const position = buildPosition('cETH', { supplyRatePerBlock: BigInt(input.ratePerBlock) });
  expectCloseTo(position.supplyApy, expected.apy, '1e-18');
});

test('converts the documented cToken balance', () => {
  const { input, expected } = samples['docs-ctoken-to-underlying'];
  const values = {
    cTokenBalance: BigInt(input.cTokenBalance),
    exchangeRate: BigInt(input.exchangeRate),
  };
  expect(buildPosition(input.market, values)).toMatchObject(expected);
});

test.each(['supply', 'borrow'])('converts the cDAI %s rate', (side) => {
  const { input, expected } = samples['cdai-rates'];
  const rateField = `${side}RatePerBlock`;
  const position = buildPosition(input.market, { [rateField]: decodeAmount(input[rateField]) });
  expectCloseTo(position[`${side}Apy`], expected[`${side}Apy`], '1e-18');
});

test('decodes getAssetsIn', () => {
  const { input, expected } = samples['assets-in'];
  expect([...decodeAddressSet(input.getAssetsIn)]).toEqual(expected.addresses);
});

test('scales a USDC debt', () => {
  const { input, expected } = samples['usdc-borrow'];
  expect(
    buildPosition(input.market, { borrowBalance: decodeAmount(input.borrowBalanceCurrent) }),
  ).toMatchObject(expected);
});

test.each(['eth-supply', 'wbtc-supply'])('scales %s', (sampleId) => {
  const { input, expected } = samples[sampleId];
  const values = {
    cTokenBalance: decodeAmount(input.balanceOf),
    exchangeRate: decodeAmount(input.exchangeRateCurrent),
  };
  expect(buildPosition(input.market, values)).toMatchObject(expected);
});

test('values one cUSDC', () => {
  const { input, expected } = samples['cusdc-exchange-rate'];
  const values = {
    cTokenBalance: 10n ** 8n,
    exchangeRate: decodeAmount(input.exchangeRateCurrent),
  };
  expect(buildPosition(input.market, values).supplyUnderlying).toBe(expected.underlyingPerCToken);
});

test('reads only the leading word of a 96-byte cUSDT reply', () => {
  const { input, expected } = samples['cusdt-96-byte-balance'];
  expect(String(decodeAmount(input.balanceOf))).toBe(expected.cTokenBalance);
});

test('reads a word by its index in a 192-byte cUSDT reply', () => {
  const { input, expected } = samples['cusdt-192-byte-snapshot'];
  expect(String(decodeAmount(input.getAccountSnapshot, 3))).toBe(expected.exchangeRate);
});

test('calculates the utilization of cUSDT', () => {
  const { input, expected } = samples['cusdt-market'];
  const utilization = calculateMarketUtilization({ ...input, reserves: input.totalReserves });
  expectCloseTo(utilization, expected.marketUtilization, '1e-18');
});

test.each(['oracle-prices', 'sai-is-not-a-dollar'])('scales the prices of %s', (sampleId) => {
  const { input, expected } = samples[sampleId];
  const prices = Object.entries(input.getUnderlyingPrice).map(([marketName, reply]) => [
    marketName,
    buildPosition(marketName, { price: decodeAmount(reply) }).priceUsd,
  ]);
  expect(Object.fromEntries(prices)).toEqual(expected.priceUsd);
});

test('reproduces a recorded getAccountLiquidity to the wei', () => {
  const { input } = samples['account-near-the-limit'];
  const { limitWei, debtWei } = calculateExposure(listEnteredMarkets(buildAccountPositions(input)));
  expect(String(limitWei - debtWei)).toBe(
    String(decodeAccountLiquidity(input.getAccountLiquidity).liquidity),
  );
});

describe.each(Object.keys(samples).filter((id) => id.startsWith('account-')))('%s', (sampleId) => {
  const { input, expected } = samples[sampleId];
  const positions = buildAccountPositions(input);
  const enteredMarkets = listEnteredMarkets(positions);
  const exposure = calculateExposure(enteredMarkets);

  test('has the recorded amounts and totals', () => {
    expect(positions).toMatchObject(
      Object.values(expected.markets).map(({ price, ...amounts }) => ({
        ...amounts,
        priceUsd: price,
      })),
    );
    expectCloseTo(sumKnownValuesUsd(listHoldings(positions, 'supply')), expected.totalSupply);
    expectCloseTo(sumKnownValuesUsd(listHoldings(positions, 'borrow')), expected.totalBorrow);
  });

  test('has the recorded health', () => {
    const healthFactor = calculateHealthFactor(exposure);
    // The Comptroller's truncation shows from the ninth decimal on an account this small.
    expectCloseTo(healthFactor, expected.healthFactor, '1e-8');
    expectCloseTo(calculateUtilization(exposure), expected.utilization, '1e-8');
    expect(classifyHealth(healthFactor, positions) === 'liquidatable').toBe(expected.liquidatable);
  });

  test('has the recorded liquidation shock', () => {
    const threshold = findThreshold(
      exposure,
      enteredMarkets.filter((market) => !market.isStable),
    );
    expectCloseTo(threshold?.shock ?? null, expected.liquidationShock ?? null, '1e-8');
  });
});
