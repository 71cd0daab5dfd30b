import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  label: string;
  value: string;
  caption?: string;
  testID?: string;
}

export function DetailLine({ label, value, caption, testID }: Props): ReactNode {
  return (
    <View accessible>
      <Row>
        <AppText variant="note" isSecondary>
          {label}
        </AppText>
        <AppText variant="bodyStrong" align="right" style={styles.value} testID={testID}>
          {value}
        </AppText>
      </Row>
      {caption !== undefined && (
        <AppText variant="caption" align="right" isSecondary>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1 },
});
