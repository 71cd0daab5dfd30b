import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TEXT_STYLES } from '../constants/typography';
import { usePalette } from '../context/PaletteContext';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  isSecondary?: boolean;
  color?: string;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  isSecondary,
  color,
  align,
  style,
  ...textProps
}: Props): ReactNode {
  const palette = usePalette();
  const textColor = color ?? (isSecondary ? palette.secondaryText : palette.text);
  return (
    <Text
      {...textProps}
      style={[styles.text, TEXT_STYLES[variant], { color: textColor, textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // On phones, text in a row overflows instead of wrapping unless it may shrink.
  text: { flexShrink: 1, maxWidth: '100%' },
});
