import {
  formatAccountUtilization,
  formatApy,
  formatHealthFactor,
  formatLiquidationShock,
  formatPercent,
  formatTokenAmount,
  formatUsdNumber,
} from '../../../src/utils/format';

test.each([
  ['1000', '1,000.00'],
  ['0', '0.00'],
  ['0.005', '0.01'],
  ['0.0049', '<0.01'],
  ['-0.0049', '<0.01'],
  ['-1234.565', '−1,234.57'],
  ['1e21', '1,000,000,000,000,000,000,000.00'],
  [null, '—'],
])('USD %s reads %s', (value, expected) => {
  expect(formatUsdNumber(value)).toBe(expected);
});

test.each([
  ['1000', '1,000 ETH'],
  ['0', '0 ETH'],
  ['1.2345675', '1.234568 ETH'],
  ['0.0000005', '0.000001 ETH'],
  ['1e-18', '<0.000001 ETH'],
  [null, '—'],
])('amount %s reads %s', (value, expected) => {
  expect(formatTokenAmount(value, 'ETH')).toBe(expected);
});

test.each([
  ['1.5', '1.50'],
  ['0.9999', '0.99'],
  ['999.999', '999.99'],
  ['1000', '>999'],
  [null, '∞'],
])('health factor %s reads %s', (value, expected) => {
  expect(formatHealthFactor(value)).toBe(expected);
});

test.each([
  ['0.66666', '66.7%'],
  ['9.98', '998.0%'],
  ['9.99', '999%'],
  ['250', '999%'],
])('account utilization %s reads %s', (value, expected) => {
  expect(formatAccountUtilization(value)).toBe(expected);
});

test('market utilization is not capped', () => {
  expect(formatPercent('12.5')).toBe('1,250.0%');
});

test.each([
  ['0.026627', '2.66%'],
  ['-0.015871', '−1.59%'],
  ['-0.00001', '0.00%'],
  ['-1e15', '<−999,999%'],
])('APY %s reads %s', (value, expected) => {
  expect(formatApy(value)).toBe(expected);
});

test.each([
  ['-0.33339', '−33.3%'],
  ['0.38099', '+38.0%'],
  ['-0.0004', '0.0%'],
])('liquidation shock %s reads %s', (value, expected) => {
  expect(formatLiquidationShock(value)).toBe(expected);
});
