import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { useIsTablet } from '../hooks/useIsTablet';

/** Side by side on a tablet, stacked on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isTablet = useIsTablet();
  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <View style={[styles.stack, isTablet && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.block },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
