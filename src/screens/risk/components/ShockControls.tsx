import Slider from '@react-native-community/slider';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import {
  MAX_SHOCK_PERCENT,
  MIN_SHOCK_PERCENT,
  SHOCK_STEP_PERCENT,
} from '../../../constants/limits';
import { usePalette } from '../../../context/PaletteContext';
import { formatShockPercent } from '../../../utils/format';
import { styles } from '../riskStyles';

/** The slider treats a value of 0 as unset, so it runs on the resulting price: 10% to 150%. */
const SLIDER_OFFSET = 100;

interface ShockInput {
  percent: number;
  onChange: (percent: number) => void;
}

interface StepperProps extends ShockInput, PropsWithChildren {
  /** Completes the buttons' labels, as in "Lower price shock". */
  subject: string;
  testIDPrefix: string;
}

export function ShockStepper(props: StepperProps): ReactNode {
  const { percent, onChange, subject, testIDPrefix, children } = props;
  return (
    <View style={styles.stepper}>
      <IconButton
        isTinted
        icon="remove"
        accessibilityLabel={`Lower ${subject}`}
        testID={`${testIDPrefix}-down`}
        disabled={percent <= MIN_SHOCK_PERCENT}
        onPress={() => onChange(percent - SHOCK_STEP_PERCENT)}
      />
      {children}
      <IconButton
        isTinted
        icon="add"
        accessibilityLabel={`Raise ${subject}`}
        testID={`${testIDPrefix}-up`}
        disabled={percent >= MAX_SHOCK_PERCENT}
        onPress={() => onChange(percent + SHOCK_STEP_PERCENT)}
      />
    </View>
  );
}

export function ShockSlider({ percent, onChange }: ShockInput): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.fill}>
      <Slider
        testID="shock-slider"
        accessibilityLabel="Price shock"
        accessibilityValue={{ text: formatShockPercent(percent) }}
        aria-valuetext={formatShockPercent(percent)}
        minimumValue={SLIDER_OFFSET + MIN_SHOCK_PERCENT}
        maximumValue={SLIDER_OFFSET + MAX_SHOCK_PERCENT}
        step={SHOCK_STEP_PERCENT}
        value={SLIDER_OFFSET + percent}
        // Native sliders report floats, such as 59.999998.
        onValueChange={(value) => onChange(Math.round(value) - SLIDER_OFFSET)}
        tapToSeek
        minimumTrackTintColor={palette.brand}
        maximumTrackTintColor={palette.mutedFill}
        thumbTintColor={palette.tones.brand.accent}
        style={styles.slider}
      />
    </View>
  );
}

export function ShockReadout({ percent, testID }: { percent: number; testID?: string }): ReactNode {
  const { container, onContainer } = usePalette().tones.neutral;
  return (
    <View style={[styles.readout, { backgroundColor: container }]}>
      <AppText variant="bodyStrong" align="center" color={onContainer} testID={testID}>
        {formatShockPercent(percent)}
      </AppText>
    </View>
  );
}
