import { useState } from 'react';

import { SECRET_MESSAGE } from '../utils/detectSecret';

interface GuardOptions {
  value: string;
  setValue: (text: string) => void;
  isSecret: (text: string) => boolean;
}

interface SecretGuard {
  onChangeText: (text: string) => void;
  /** Set after the field was cleared. */
  message: string | undefined;
}

/** Empties a field when a secret is entered, before the text reaches any state. */
export function useSecretGuard({ value, setValue, isSecret }: GuardOptions): SecretGuard {
  const [wasCleared, setWasCleared] = useState(false);

  function onChangeText(text: string): void {
    if (isSecret(text)) {
      setWasCleared(true);
      setValue('');
      return;
    }
    // The message outlasts further typing, which may be the rest of a recovery phrase.
    const isKeystroke = text.length === value.length + 1;
    if (!isKeystroke) setWasCleared(false);
    setValue(text);
  }

  return { onChangeText, message: wasCleared ? SECRET_MESSAGE : undefined };
}
