import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { TextField, VERBATIM_INPUT_PROPS } from '../../components/TextField';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import type { StackScreenProps } from '../../type/navigation';
import { useAddressForm } from './useAddressForm';

export function AddressFormScreen({
  navigation,
  route,
}: StackScreenProps<'AddressForm'>): ReactNode {
  const { addressId } = route.params;
  const [isClosing, setIsClosing] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useAddressForm(addressId, () => setIsClosing(true));

  usePreventRemove(form.hasSavableChanges && !isClosing, () => setIsConfirmingDiscard(true));
  // Navigates in an effect, after the render that lifts the removal guard.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return (
    <Screen title={addressId ? 'Edit Address' : 'Add Address'} exitAction="close">
      <ScrollPage isNarrow>
        {/* Inline, so that iOS never has to dismiss a dialog and this modal together. */}
        {isConfirmingDiscard && (
          <Banner title="Close without saving?">
            <Button label="Keep editing" onPress={() => setIsConfirmingDiscard(false)} />
            <Button label="Discard" tone="red" onPress={() => setIsClosing(true)} />
          </Banner>
        )}
        <Card>
          <TextField
            {...VERBATIM_INPUT_PROPS}
            {...form.addressField}
            label="Ethereum address"
            placeholder="0x…"
            testID="address-input"
            autoFocus={!addressId}
            returnKeyType="done"
            onSubmitEditing={form.submitForm}
          />
          <Row>
            <Button label="Paste" icon="clipboard-outline" onPress={form.pasteAddress} />
          </Row>
          <TextField
            {...form.labelField}
            label="Label (optional)"
            placeholder={`Up to ${MAX_LABEL_LENGTH} characters`}
            testID="label-input"
            autoComplete="off"
            autoFocus={Boolean(addressId)}
            returnKeyType="done"
            onSubmitEditing={form.submitForm}
          />
        </Card>
        <Button
          label="Save"
          icon="checkmark"
          variant="filled"
          testID="save-address"
          disabled={!form.canSave || isClosing}
          onPress={form.submitForm}
        />
        <AppText variant="note" align="center" isSecondary>
          Only the public address is needed. The label stays on this device.
        </AppText>
      </ScrollPage>
    </Screen>
  );
}
