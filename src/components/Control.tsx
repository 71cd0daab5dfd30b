import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, OPACITY } from '../constants/layout';

interface Props extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

const TOUCH_TARGET: ViewStyle = { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE };

/** The base of everything tappable: a role, a required label, a minimum size and press feedback. */
export function Control({ role = 'button', style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [
        TOUCH_TARGET,
        style,
        pressed && { opacity: OPACITY.pressed },
        pressableProps.disabled && { opacity: OPACITY.disabled },
      ]}
    />
  );
}
