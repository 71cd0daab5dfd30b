import type { ReactNode } from 'react';

import { useFocusedTestId } from '../hooks/useFocusedTestId';
import { IconButton } from './IconButton';

export function RefreshButton(props: { isBusy: boolean; onPress: () => void }): ReactNode {
  const testID = useFocusedTestId('refresh');
  return <IconButton {...props} icon="refresh" accessibilityLabel="Refresh" testID={testID} />;
}
