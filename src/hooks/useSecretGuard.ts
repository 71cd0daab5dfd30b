import { useRef, useState } from 'react';

import { SECRET_MESSAGE } from '../utils/detectSecret';

const TYPING_PAUSE_MS = 2000;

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
  const lastDroppedKeyTimeMs = useRef(0);

  function onChangeText(text: string): void {
    const isKeystroke = text.length === value.length + 1;
    // A typed phrase is detected at its twelfth word, so the rest is dropped until typing pauses.
    const isRestOfSecret =
      isKeystroke && Date.now() - lastDroppedKeyTimeMs.current < TYPING_PAUSE_MS;
    const shouldClear = isRestOfSecret || isSecret(text);
    lastDroppedKeyTimeMs.current = shouldClear && isKeystroke ? Date.now() : 0;
    setWasCleared(shouldClear);
    setValue(shouldClear ? '' : text);
  }

  return { onChangeText, message: wasCleared ? SECRET_MESSAGE : undefined };
}
