import { MARKETS_BY_ADDRESS } from '../constants/contracts';
import type { DecimalString, IntegerString, MarketInfo, MarketPosition } from '../type/market';
import type { MarketReading } from '../type/reading';
import { scaleDown } from '../utils/decimal';
import { shortenAddress } from '../utils/names';
import { calculateApy } from './apy';
import { MANTISSA_DECIMALS } from './exposure';
import { calculatePriceUsd } from './marketFigures';

function serializeInteger(value: bigint | null): IntegerString | null {
  return value?.toString() ?? null;
}

export function serializeAmount(raw: bigint | null, decimals: number | null): DecimalString | null {
  return raw === null || decimals === null ? null : scaleDown(raw, decimals).toFixed();
}

export function serializePrice(raw: bigint | null, decimals: number | null): DecimalString | null {
  return raw === null || decimals === null ? null : calculatePriceUsd(raw, decimals).toFixed();
}

function serializeSupply(reading: MarketReading, decimals: number | null): DecimalString | null {
  const { cTokenBalance, exchangeRate } = reading;
  if (cTokenBalance === 0n) return '0';
  if (cTokenBalance === null || exchangeRate === null || decimals === null) return null;
  return serializeAmount(cTokenBalance * exchangeRate, MANTISSA_DECIMALS + decimals);
}

function isMarketSkipped(reading: MarketReading): boolean {
  const { cTokenBalance, borrowBalance, exchangeRate, collateralFactor, price } = reading;
  const requiredValues = [cTokenBalance, borrowBalance, exchangeRate, collateralFactor, price];
  // Only a market with a zero factor can be deprecated, and deprecation affects only a debt.
  const mayBeDeprecatedDebt =
    reading.isDeprecated === null && collateralFactor === 0n && borrowBalance !== 0n;
  return requiredValues.includes(null) || mayBeDeprecatedDebt;
}

function getSymbol(cTokenAddress: string): string {
  return MARKETS_BY_ADDRESS.get(cTokenAddress)?.symbol ?? shortenAddress(cTokenAddress);
}

export function buildMarketPosition(reading: MarketReading, addressId: string): MarketPosition {
  const bundledMarket = MARKETS_BY_ADDRESS.get(reading.cTokenAddress);
  const underlyingDecimals = bundledMarket?.underlyingDecimals ?? null;
  return {
    addressId,
    cTokenAddress: reading.cTokenAddress,
    symbol: getSymbol(reading.cTokenAddress),
    underlyingDecimals,
    cTokenBalance: serializeInteger(reading.cTokenBalance),
    exchangeRate: serializeInteger(reading.exchangeRate),
    supplyUnderlying: serializeSupply(reading, underlyingDecimals),
    borrowUnderlying: serializeAmount(reading.borrowBalance, underlyingDecimals),
    priceUsd: serializePrice(reading.price, underlyingDecimals),
    supplyApy: calculateApy(reading.supplyRatePerBlock)?.toFixed() ?? null,
    borrowApy: calculateApy(reading.borrowRatePerBlock)?.toFixed() ?? null,
    collateralFactor: serializeAmount(reading.collateralFactor, MANTISSA_DECIMALS),
    isCollateral: reading.isEntered,
    isStable: bundledMarket?.isStable ?? false,
    isDeprecated: reading.isDeprecated ?? false,
    isSkipped: isMarketSkipped(reading),
    rawBorrowBalance: serializeInteger(reading.borrowBalance),
    rawPrice: serializeInteger(reading.price),
    rawCollateralFactor: serializeInteger(reading.collateralFactor),
  };
}

export function buildMarketInfo(reading: MarketReading, fetchedAt: string): MarketInfo {
  return {
    cTokenAddress: reading.cTokenAddress,
    symbol: getSymbol(reading.cTokenAddress),
    cash: serializeInteger(reading.cash),
    totalBorrows: serializeInteger(reading.totalBorrows),
    reserves: serializeInteger(reading.reserves),
    supplyRatePerBlock: serializeInteger(reading.supplyRatePerBlock),
    borrowRatePerBlock: serializeInteger(reading.borrowRatePerBlock),
    collateralFactor: serializeAmount(reading.collateralFactor, MANTISSA_DECIMALS),
    accrualBlockNumber: serializeInteger(reading.accrualBlockNumber),
    fetchedAt,
  };
}
