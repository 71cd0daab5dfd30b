import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OPACITY, SPACING } from '../../constants/layout';
import { useChartSelection } from '../../hooks/useChartSelection';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Control } from '../Control';
import { Row } from '../Row';
import { Bar } from './Bar';
import type { Series } from './series';

export interface BarItem extends Series {
  fraction: number;
  valueText: string;
  /** Shown while the bar is selected. */
  detail: string;
}

interface Props {
  title: string;
  caption: string;
  items: BarItem[];
  testID: string;
}

export function BarChart({ title, caption, items, testID }: Props): ReactNode {
  const { selectedItem, toggleItem, isDimmed } = useChartSelection(items);
  return (
    <Card title={title} testID={testID}>
      <AppText variant="note" isSecondary>
        {caption}
      </AppText>
      <View>
        {items.map((item) => (
          <Control
            key={item.key}
            accessibilityLabel={`${item.name}, ${item.valueText}. ${item.detail}`}
            aria-expanded={item === selectedItem}
            onPress={() => toggleItem(item)}
            style={styles.item}
          >
            <Row justify="space-between">
              <AppText variant="note">{item.name}</AppText>
              <AppText variant="noteStrong">{item.valueText}</AppText>
            </Row>
            <Bar
              fraction={item.fraction}
              color={item.color}
              height={12}
              opacity={isDimmed(item) ? OPACITY.dimmed : 1}
            />
            {item === selectedItem && (
              <AppText variant="label" isSecondary>
                {item.detail}
              </AppText>
            )}
          </Control>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.tight, paddingVertical: 6 },
});
