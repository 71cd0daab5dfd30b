import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { DOCUMENTS } from '../../constants/documents';
import type { StackScreenProps } from '../../type/navigation';

export function DocumentScreen({ route }: StackScreenProps<'Document'>): ReactNode {
  const { title, sections } = DOCUMENTS[route.params.name];
  return (
    <Screen title={title} exitAction="back">
      <ScrollPage isNarrow>
        {sections.map(({ heading, body }) => (
          <Card key={heading} title={heading}>
            <AppText isSecondary>{body}</AppText>
          </Card>
        ))}
      </ScrollPage>
    </Screen>
  );
}
