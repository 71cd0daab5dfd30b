import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconChip } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { calculateCompValueUsd } from '../../../risk/holdings';
import type { SnapshotProps } from '../../../type/snapshot';
import { formatTokenAmount, formatUsd } from '../../../utils/format';
import { styles } from '../riskStyles';

export function CompCard({ snapshot }: SnapshotProps): ReactNode {
  return (
    <Card style={styles.compCard} testID="comp-accrued">
      <IconChip name="gift-outline" />
      <View style={styles.fill} accessible>
        <AppText variant="label" isSecondary>
          COMP accrued
        </AppText>
        <Row justify="space-between">
          <AppText variant="title">{formatTokenAmount(snapshot.compAccrued, 'COMP')}</AppText>
          <AppText variant="note" isSecondary>
            {formatUsd(calculateCompValueUsd(snapshot))}
          </AppText>
        </Row>
      </View>
    </Card>
  );
}
