import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../context/PaletteContext';
import type { ToneName } from '../type/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the adjacent text or the enclosing control carries the meaning. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}

interface IconChipProps {
  name: IconName;
  tone?: ToneName;
  size?: number;
}

export function IconChip({ name, tone = 'brand', size = 36 }: IconChipProps): ReactNode {
  const { container, onContainer } = usePalette().tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.chip, shape, { backgroundColor: container }]}>
      <Icon name={name} color={onContainer} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center' },
});
