import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import type { ToneName } from '../type/theme';
import { AppText } from './AppText';
import { Control } from './Control';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'filled' | 'outlined';
  tone?: ToneName;
  disabled?: boolean;
  isBusy?: boolean;
  testID?: string;
}

export function Button({
  label,
  icon,
  variant = 'outlined',
  tone = 'brand',
  isBusy = false,
  ...controlProps
}: Props): ReactNode {
  const palette = usePalette();
  const { accent } = palette.tones[tone];
  const backgroundColor = variant === 'filled' ? accent : palette.surface;
  const contentColor = variant === 'filled' ? palette.onAccent : accent;
  return (
    <Control
      {...controlProps}
      accessibilityLabel={label}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor, borderColor: accent }]}
    >
      {isBusy && <ActivityIndicator color={contentColor} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={contentColor} />}
      <AppText variant="bodyStrong" color={contentColor}>
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.inner,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tile,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
