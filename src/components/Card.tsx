import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';

interface Props extends PropsWithChildren {
  title?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function useCardStyle(): StyleProp<ViewStyle> {
  const { surface, outline, cardShadow } = usePalette();
  return [styles.card, { backgroundColor: surface, borderColor: outline, boxShadow: cardShadow }];
}

export function Card({ title, style, testID, children }: Props): ReactNode {
  const cardStyle = useCardStyle();
  return (
    <View style={[cardStyle, style]} testID={testID}>
      {title !== undefined && (
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.block,
    gap: SPACING.tile,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
