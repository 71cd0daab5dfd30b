import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CLOCK_INTERVAL_MS = 5000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  // Timers stop in the background, and an outdated age must not show even briefly on return.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Derives a value from the current time, and re-renders only when that value changes. */
export function useClockValue<Value extends string | boolean | undefined>(
  deriveValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => deriveValue(Date.now()));
}
