import type { MarketPosition } from '../type/market';
import type { AccountLiquidity, AccountReading } from '../type/reading';
import type { IncompleteReason, PositionSnapshot } from '../type/snapshot';
import { calculateNetApy } from './apy';
import {
  buildMarketInfo,
  buildMarketPosition,
  serializeAmount,
  serializePrice,
} from './buildMarketRecords';
import { calculateExposure, listEnteredMarkets, MANTISSA_DECIMALS } from './exposure';
import { calculateHealthFactor, calculateUtilization } from './health';
import { listHoldings, sumKnownValuesUsd } from './holdings';

const COMP_DECIMALS = 18;

type SnapshotOrigin = Pick<PositionSnapshot, 'addressId' | 'fetchedAt' | 'endpointHash'>;

type RiskFigures = Pick<
  PositionSnapshot,
  'incompleteReason' | 'borrowLimitUsd' | 'healthFactor' | 'utilization'
>;

function createIncompleteFigures(incompleteReason: IncompleteReason): RiskFigures {
  return { incompleteReason, borrowLimitUsd: null, healthFactor: null, utilization: null };
}

/** Yields numbers only when they match the Comptroller's own answer to the wei. */
function calculateRiskFigures(
  positions: MarketPosition[],
  comptrollerAnswer: AccountLiquidity | null,
): RiskFigures {
  if (positions.some((position) => position.isCollateral && position.isSkipped)) {
    return createIncompleteFigures('marketSkipped');
  }
  if (comptrollerAnswer === null) return createIncompleteFigures('comptrollerFailed');

  const exposure = calculateExposure(listEnteredMarkets(positions));
  const { liquidity, shortfall } = comptrollerAnswer;
  if (exposure.limitWei - exposure.debtWei !== liquidity - shortfall) {
    return createIncompleteFigures('mismatch');
  }
  return {
    incompleteReason: null,
    borrowLimitUsd: serializeAmount(exposure.limitWei, MANTISSA_DECIMALS),
    healthFactor: calculateHealthFactor(exposure)?.toFixed() ?? null,
    utilization: calculateUtilization(exposure).toFixed(),
  };
}

export function buildSnapshot(reading: AccountReading, origin: SnapshotOrigin): PositionSnapshot {
  const positions = reading.markets.map((market) => buildMarketPosition(market, origin.addressId));
  const supplies = listHoldings(positions, 'supply');
  const debts = listHoldings(positions, 'borrow');
  const isDebtKnown = debts.every((debt) => debt.valueUsd !== null);

  // An error code comes with two zeros, which must not be read as "no shortfall".
  const comptrollerAnswer =
    reading.accountLiquidity?.errorCode === 0n ? reading.accountLiquidity : null;
  const riskFigures = calculateRiskFigures(positions, comptrollerAnswer);
  const netApy = riskFigures.incompleteReason === null ? calculateNetApy(supplies, debts) : null;

  return {
    ...origin,
    address: reading.address,
    blockNumber: reading.blockNumber,
    blockTime: new Date(reading.blockTimestamp * 1000).toISOString(),
    oracleAddress: reading.oracleAddress,
    totalSupplyUsd: sumKnownValuesUsd(supplies).toFixed(),
    totalBorrowUsd: isDebtKnown ? sumKnownValuesUsd(debts).toFixed() : null,
    ...riskFigures,
    netApy: netApy?.toFixed() ?? null,
    compAccrued: serializeAmount(reading.compAccrued, COMP_DECIMALS),
    compPriceUsd: serializePrice(reading.compPrice, COMP_DECIMALS),
    hasShortfall: comptrollerAnswer !== null && comptrollerAnswer.shortfall > 0n,
    positions,
    markets: reading.markets.map((market) => buildMarketInfo(market, origin.fetchedAt)),
  };
}
