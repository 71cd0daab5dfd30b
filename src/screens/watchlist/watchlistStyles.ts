import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';

export const DRAG_HANDLE_WIDTH = 48;

const ADD_BUTTON_SIZE = 58;

export const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  // The last row can scroll clear of the add button.
  listContent: { paddingBottom: ADD_BUTTON_SIZE + SPACING.end },
  banners: { gap: SPACING.tile, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.tight },
  addButton: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.gutter,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  rowCard: {
    gap: 0,
    padding: 0,
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.tile / 2,
  },
  rowBody: { gap: SPACING.inner, padding: SPACING.block },
  rowIdentity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.row },
  rowNames: { flex: 1, marginRight: DRAG_HANDLE_WIDTH - SPACING.block },
  rowNetPosition: { flexGrow: 1, maxWidth: '100%' },
  rowNetValue: { lineHeight: TEXT_STYLES.figure.lineHeight },
  dragHandle: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: DRAG_HANDLE_WIDTH,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swipeActions: {
    flexDirection: 'row',
    gap: SPACING.inner,
    paddingEnd: SPACING.gutter,
    paddingVertical: SPACING.tile / 2,
  },
  swipeAction: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
    borderRadius: RADIUS.card,
  },
});
