import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import { Card } from './Card';

const PULSE_DURATION_MS = 700;

export type SkeletonLayout = 'tiles' | 'rows';

function SkeletonCard({ isTile }: { isTile?: boolean }): ReactNode {
  const fill = { backgroundColor: usePalette().mutedFill };
  return (
    <Card style={isTile ? styles.tile : styles.row}>
      <View style={[styles.line, fill]} />
      <View style={[styles.figure, fill]} />
      <View style={[styles.line, fill]} />
    </Card>
  );
}

export function Skeleton({ layout }: { layout: SkeletonLayout }): ReactNode {
  const opacity = useSharedValue(0.45);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.grid, pulseStyle]}
      accessible
      role="progressbar"
      aria-label="Reading the position"
    >
      <SkeletonCard />
      {[1, 2, 3, 4].map((key) => (
        <SkeletonCard key={key} isTile={layout === 'tiles'} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tile },
  row: { width: '100%' },
  tile: { width: '48%', flexGrow: 1 },
  line: { width: '45%', height: 12, borderRadius: SPACING.inner },
  figure: { width: '75%', height: 36, borderRadius: RADIUS.chip },
});
