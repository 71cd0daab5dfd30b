import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { useIsTablet } from '../hooks/useIsTablet';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconChip, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  value: string;
  caption: string;
  testID: string;
}

export function StatTile({ icon, label, value, caption, testID }: Props): ReactNode {
  const isTablet = useIsTablet();
  return (
    <View style={[styles.cell, isTablet && styles.tabletCell]}>
      <Card style={styles.tile}>
        <IconChip name={icon} />
        <View accessible>
          <AppText variant="label" isSecondary>
            {label}
          </AppText>
          <AppText variant="figure" testID={testID}>
            {value}
          </AppText>
          <AppText variant="caption" isSecondary>
            {caption}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

export function TileGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tile / 2 },
  // No fixed width: a tile with a long figure grows and takes a row to itself.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: SPACING.tile / 2 },
  tabletCell: { minWidth: '33.3%' },
  tile: { flexGrow: 1 },
});
