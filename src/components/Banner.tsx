import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import type { ToneName } from '../type/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props extends PropsWithChildren {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: ToneName;
}

export function Banner({
  title,
  detail,
  icon = 'warning-outline',
  tone = 'amber',
  children,
}: Props): ReactNode {
  const { container, onContainer } = usePalette().tones[tone];
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: container }]}>
      <Icon name={icon} size={18} color={onContainer} />
      <View style={styles.content}>
        <AppText variant="noteStrong" color={onContainer}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="note" color={onContainer}>
            {detail}
          </AppText>
        ) : null}
        {children && (
          <View style={styles.actions}>
            <Row>{children}</Row>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.tile,
    padding: SPACING.row,
    borderRadius: RADIUS.chip,
  },
  actions: { marginTop: SPACING.tight },
  content: { flex: 1, gap: SPACING.tight },
});
