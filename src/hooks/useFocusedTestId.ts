import { useIsFocused } from '@react-navigation/native';

/** Tabs stay mounted, so an id that several of them share is given to the focused one only. */
export function useFocusedTestId(testId: string): string | undefined {
  return useIsFocused() ? testId : undefined;
}
