import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BANDS } from '../constants/bands';
import { RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import type { HealthBand } from '../type/snapshot';
import type { ToneName } from '../type/theme';
import { AppText } from './AppText';

interface PillOptions {
  /** For a pill on a tinted background. */
  isSolid?: boolean;
  testID?: string;
}

interface PillProps extends PillOptions {
  label: string;
  tone: ToneName;
}

export function Pill({ label, tone, isSolid, testID }: PillProps): ReactNode {
  const palette = usePalette();
  const { accent, container, onContainer } = palette.tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: isSolid ? accent : container }]}>
      <AppText variant="pill" color={isSolid ? palette.onAccent : onContainer} testID={testID}>
        {label}
      </AppText>
    </View>
  );
}

export function BandPill({ band, ...options }: PillOptions & { band: HealthBand }): ReactNode {
  return <Pill {...BANDS[band]} {...options} />;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.tile,
    paddingVertical: SPACING.tight,
    borderRadius: RADIUS.pill,
  },
});
