import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../context/PaletteContext';

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const backgroundColor = usePalette().outline;
  return <View style={{ height: StyleSheet.hairlineWidth, marginStart: inset, backgroundColor }} />;
}
