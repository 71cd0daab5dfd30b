import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import type { ToneName } from '../type/theme';
import { AppText } from './AppText';
import { FigureText } from './FigureText';
import { Row } from './Row';

interface Props extends PropsWithChildren {
  tone: ToneName;
  caption: string;
  value: string;
  valueTestID?: string;
  badges?: ReactNode;
}

export function Hero({ tone, caption, value, valueTestID, badges, children }: Props): ReactNode {
  const palette = usePalette();
  const { accent, container, onContainer } = palette.tones[tone];
  return (
    <LinearGradient
      colors={[container, container, palette.surface]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, { borderColor: accent }]}
    >
      <View style={[styles.decoration, { backgroundColor: accent }]} />
      <AppText variant="label" color={onContainer}>
        {caption}
      </AppText>
      <Row>
        <FigureText
          variant="hero"
          color={onContainer}
          testID={valueTestID}
          maxFontSizeMultiplier={1.3}
        >
          {value}
        </FigureText>
        {badges}
      </Row>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 18, gap: 6, borderRadius: RADIUS.hero, borderWidth: 1, overflow: 'hidden' },
  decoration: {
    position: 'absolute',
    top: -48,
    right: -28,
    width: 120,
    height: 120,
    borderRadius: RADIUS.pill,
    opacity: 0.12,
  },
});
