import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Pill } from '../../../components/Pill';
import { HoldingRow } from '../../../components/position/HoldingRow';
import { Row } from '../../../components/Row';
import type { Holding } from '../../../risk/holdings';
import { calculateMarketUtilization, findMarketInfo } from '../../../risk/marketFigures';
import type { SnapshotProps } from '../../../type/snapshot';
import { formatPercent } from '../../../utils/format';

export function SupplyRow({ snapshot, supply }: SnapshotProps & { supply: Holding }): ReactNode {
  const { cTokenAddress, isCollateral, collateralFactor } = supply.position;
  const collateralText = isCollateral ? 'Collateral on' : 'Collateral off';
  const factorText = `Collateral factor ${formatPercent(collateralFactor)}`;
  return (
    <HoldingRow
      holding={supply}
      barLabel="Market utilization"
      barRatio={calculateMarketUtilization(findMarketInfo(snapshot, cTokenAddress))}
      accessibilityDetail={`${collateralText}, ${factorText}`}
    >
      <Row>
        <Pill label={collateralText} tone={isCollateral ? 'brand' : 'neutral'} />
        <AppText variant="label" isSecondary>
          {factorText}
        </AppText>
      </Row>
    </HoldingRow>
  );
}
