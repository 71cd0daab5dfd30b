import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';

export const ITEM_ICON_SIZE = 36;
export const ITEM_TEXT_INSET = ITEM_ICON_SIZE + SPACING.row;

export const styles = StyleSheet.create({
  group: { gap: SPACING.inner },
  groupTitle: { paddingHorizontal: SPACING.tight },
  groupCard: { borderRadius: RADIUS.hero },
  item: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.row },
  itemLabel: { flex: 1 },
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.tile,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
