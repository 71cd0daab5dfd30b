import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  compCard: { flexDirection: 'row', alignItems: 'center' },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.inner },
  slider: { height: MIN_TOUCH_SIZE },
  // Poppins has no fixed-width digits, so the readout needs a minimum width to stay still.
  readout: { minWidth: 68, padding: SPACING.tight, borderRadius: RADIUS.pill },
  overrideList: { gap: SPACING.tight },
  overrideToggle: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.tile },
});
