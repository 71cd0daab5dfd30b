import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Control } from '../../../components/Control';
import { Row } from '../../../components/Row';
import { REFRESH_MINUTE_OPTIONS } from '../../../constants/settings';
import { usePalette } from '../../../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { setRefreshMinutes } from '../../../services/actions';
import type { RefreshMinutes } from '../../../type/settings';
import { styles } from '../settingsStyles';

function IntervalChoice({ minutes }: { minutes: RefreshMinutes }): ReactNode {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const isSelected = useAppSelector((state) => state.settings.refreshMinutes === minutes);
  const { accent, container, onContainer } = palette.tones.brand;
  const label = minutes === 0 ? 'Off' : `${minutes} min`;
  return (
    <Control
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={() => dispatch(setRefreshMinutes(minutes))}
      style={[
        styles.choice,
        { borderColor: palette.strongOutline },
        isSelected && { backgroundColor: container, borderColor: accent, borderWidth: 2 },
      ]}
    >
      <AppText variant="label" align="center" color={isSelected ? onContainer : palette.text}>
        {label}
      </AppText>
    </Control>
  );
}

export function IntervalPicker(): ReactNode {
  return (
    <>
      <View role="radiogroup" aria-label="Auto-refresh interval">
        <Row>
          {REFRESH_MINUTE_OPTIONS.map((minutes) => (
            <IntervalChoice key={minutes} minutes={minutes} />
          ))}
        </Row>
      </View>
      <AppText variant="note" isSecondary>
        Only while Plimsoll is open. It sends no alerts.
      </AppText>
    </>
  );
}
