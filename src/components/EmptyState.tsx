import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ToneName } from '../type/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconChip, type IconName } from './Icon';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  help: string;
  tone?: ToneName;
}

export function EmptyState({ icon, title, help, tone, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <IconChip name={icon} tone={tone} size={64} />
      <AppText variant="header" align="center" role="heading">
        {title}
      </AppText>
      <AppText variant="note" align="center" isSecondary>
        {help}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 20, paddingVertical: 28 },
});
