import type { Dispatch, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailLine } from '../../../components/DetailLine';
import { Divider } from '../../../components/Divider';
import { FigureText } from '../../../components/FigureText';
import { BandPill } from '../../../components/Pill';
import { DeprecatedDebtNote } from '../../../components/position/RiskNotes';
import { Row } from '../../../components/Row';
import { usePalette } from '../../../context/PaletteContext';
import { isEmptyPosition } from '../../../risk/holdings';
import { simulateShocks, type Shocks } from '../../../risk/simulateShocks';
import type { SnapshotProps } from '../../../type/snapshot';
import { formatHealthFactor, formatUsdNumber } from '../../../utils/format';
import type { ShockAction } from '../shocksReducer';
import { ShockReadout, ShockSlider, ShockStepper } from './ShockControls';

interface Props extends SnapshotProps, PropsWithChildren {
  shocks: Shocks;
  dispatchShock: Dispatch<ShockAction>;
}

export function StressCard({ snapshot, shocks, dispatchShock, children }: Props): ReactNode {
  const warningColor = usePalette().tones.red.accent;
  const simulation = simulateShocks(snapshot.positions, shocks);
  const uniformShock = {
    percent: shocks.uniformPercent,
    onChange: (percent: number): void => dispatchShock({ type: 'setUniform', percent }),
  };

  return (
    <Card>
      <Row justify="space-between">
        <AppText variant="title" role="heading">
          Stress simulator
        </AppText>
        <Button
          label="Reset"
          testID="shock-reset"
          onPress={() => dispatchShock({ type: 'reset' })}
        />
      </Row>
      <Row justify="space-between">
        <View>
          <AppText variant="noteStrong">Price shock</AppText>
          <AppText variant="caption" isSecondary>
            Non-stable collateral and debt
          </AppText>
        </View>
        <ShockReadout percent={shocks.uniformPercent} testID="shock-value" />
      </Row>
      <ShockStepper {...uniformShock} subject="price shock" testIDPrefix="shock">
        <ShockSlider {...uniformShock} />
      </ShockStepper>
      <Divider />
      <View accessible aria-live="polite">
        <AppText variant="note" isSecondary>
          Simulated health factor
        </AppText>
        <Row justify="space-between">
          <FigureText variant="hero" testID="simulated-health-factor">
            {formatHealthFactor(simulation.healthFactor)}
          </FigureText>
          {!isEmptyPosition(snapshot.positions) && (
            <BandPill band={simulation.band} testID="simulated-band" />
          )}
        </Row>
        <DeprecatedDebtNote positions={snapshot.positions} color={warningColor} />
      </View>
      <DetailLine
        label="Simulated borrow limit (USD)"
        value={formatUsdNumber(simulation.borrowLimitUsd)}
        testID="simulated-borrow-limit"
      />
      <DetailLine label="Simulated debt (USD)" value={formatUsdNumber(simulation.debtUsd)} />
      {children}
    </Card>
  );
}
