import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { hideToast } from '../services/actions';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 6000;

export function Toast(): ReactNode {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);
  const { accent, container, onContainer } = usePalette().tones.red;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(hideToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + SPACING.inner }]}>
      <Animated.View
        entering={FadeInUp}
        role="alert"
        testID="toast"
        style={[styles.toast, { backgroundColor: container, borderColor: accent }]}
      >
        <Icon name="alert-circle" color={onContainer} />
        <AppText variant="noteStrong" color={onContainer}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tile,
    padding: SPACING.row,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
