import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Set on stack screens. Tab screens have none, and leave the bottom inset to the tab bar. */
  exitAction?: keyof typeof EXIT_BUTTONS;
  headerAction?: ReactNode;
}

const EXIT_BUTTONS = {
  back: { icon: 'arrow-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({ title, subtitle, exitAction, headerAction, children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    // Edge-to-edge Android does not resize for the keyboard. On iOS the scroll view adjusts itself.
    <KeyboardAvoidingView
      style={styles.fill}
      behavior="padding"
      enabled={Platform.OS === 'android'}
    >
      <SafeAreaView style={styles.fill} edges={exitAction ? undefined : TAB_SCREEN_EDGES}>
        <View style={styles.header}>
          <View style={styles.headerSlot}>
            {exitAction && (
              <IconButton {...EXIT_BUTTONS[exitAction]} onPress={() => navigation.goBack()} />
            )}
          </View>
          <View style={styles.fill}>
            <AppText variant="header" align="center" role="heading" maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="label" align="center" isSecondary maxFontSizeMultiplier={1.5}>
                {subtitle}
              </AppText>
            )}
          </View>
          <View style={styles.headerSlot}>{headerAction}</View>
        </View>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 56,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.inner,
    paddingVertical: 6,
  },
  headerSlot: { width: MIN_TOUCH_SIZE },
});
