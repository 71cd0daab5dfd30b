import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { FONT_FAMILIES } from '../constants/typography';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';

/** Turns off autofill, capitalization and keyboard suggestions. */
export const VERBATIM_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  textContentType: 'none',
};

/** No `maxLength`: truncating a pasted secret would hide it from detection and keep part of it. */
interface Props extends Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  warning?: string;
}

export function TextField({ label, error, warning, ...inputProps }: Props): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? warning;
  const messageColor = palette.tones[error ? 'red' : 'amber'].accent;
  const idleBorderColor = isFocused ? palette.brand : palette.strongOutline;
  const borderColor = message ? messageColor : idleBorderColor;

  return (
    <View style={styles.field}>
      <AppText variant="label" isSecondary>
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        accessibilityLabel={label}
        accessibilityHint={message}
        placeholderTextColor={palette.placeholderText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: palette.text, borderColor, outlineColor: borderColor }]}
      />
      {message !== undefined && (
        <AppText variant="note" color={messageColor} role="alert" aria-live="polite">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.tile,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
  },
});
