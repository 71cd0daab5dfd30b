import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, MAX_FORM_WIDTH, SPACING } from '../constants/layout';
import type { PullState } from '../hooks/usePullToRefresh';
import { PageRefreshControl } from './PullToRefresh';

interface Props extends PropsWithChildren {
  /** For forms and running text, which read poorly at a tablet's full width. */
  isNarrow?: boolean;
  pullState?: PullState;
}

const PAGE_CONTENT_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  gap: SPACING.block,
  paddingTop: SPACING.tight,
  paddingHorizontal: SPACING.gutter,
  paddingBottom: SPACING.end,
};

export function ScrollPage({ isNarrow, pullState, children }: Props): ReactNode {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[PAGE_CONTENT_STYLE, isNarrow && { maxWidth: MAX_FORM_WIDTH }]}
      refreshControl={pullState && <PageRefreshControl {...pullState} />}
    >
      {children}
    </ScrollView>
  );
}
