import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Row';
import type { ConfirmDialogProps } from './props';

/** react-native-dialog calls `PlatformColor`, which does not exist on web. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  return (
    <Portal>
      <Dialog visible={props.isVisible} onDismiss={props.onClose} style={styles.dialog}>
        <Dialog.Content role="alertdialog" aria-label={props.title} style={styles.content}>
          <AppText variant="header">{props.title}</AppText>
          <AppText isSecondary>{props.message}</AppText>
          <Row justify="flex-end">
            <Button label="Cancel" tone="neutral" onPress={props.onClose} />
            <Button
              label={props.confirmLabel}
              tone="red"
              variant="filled"
              onPress={() => {
                props.onClose();
                props.onConfirm();
              }}
            />
          </Row>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '90%', maxWidth: 400, borderRadius: RADIUS.hero },
  content: { gap: SPACING.row },
});
