import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import { Control } from './Control';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isTinted?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, isTinted, isBusy = false, ...controlProps }: Props): ReactNode {
  const palette = usePalette();
  const { container, onContainer } = palette.tones.brand;
  return (
    <Control
      {...controlProps}
      aria-busy={isBusy}
      style={[styles.button, isTinted && { backgroundColor: container }]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette.brand} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={isTinted ? onContainer : palette.text} />
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
