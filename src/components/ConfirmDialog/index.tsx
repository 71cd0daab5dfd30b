import type { ReactNode } from 'react';
import Dialog from 'react-native-dialog';

import { usePalette } from '../../context/PaletteContext';
import type { ConfirmDialogProps } from './props';

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { tones } = usePalette();
  return (
    <Dialog.Container
      visible={props.isVisible}
      onBackdropPress={props.onClose}
      onRequestClose={props.onClose}
    >
      <Dialog.Title>{props.title}</Dialog.Title>
      <Dialog.Description>{props.message}</Dialog.Description>
      <Dialog.Button
        role="button"
        label="Cancel"
        color={tones.neutral.accent}
        onPress={props.onClose}
      />
      <Dialog.Button
        role="button"
        label={props.confirmLabel}
        color={tones.red.accent}
        bold
        onPress={() => {
          props.onClose();
          props.onConfirm();
        }}
      />
    </Dialog.Container>
  );
}
