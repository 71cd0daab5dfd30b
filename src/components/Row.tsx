import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';

interface RowProps extends PropsWithChildren {
  justify?: 'flex-start' | 'space-between' | 'flex-end';
}

/** Wraps, so that long figures and large system text move to the next line and are never cut. */
export function Row({ justify = 'flex-start', children }: RowProps): ReactNode {
  return <View style={[styles.row, { justifyContent: justify }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: SPACING.inner,
    rowGap: SPACING.tight,
  },
});
