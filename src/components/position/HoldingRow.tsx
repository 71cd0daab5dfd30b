import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { usePalette } from '../../context/PaletteContext';
import type { Holding } from '../../risk/holdings';
import type { StackNavigation } from '../../type/navigation';
import type { DecimalValue } from '../../utils/decimal';
import { formatApy, formatPercent, formatTokenAmount, formatUsd } from '../../utils/format';
import { AppText } from '../AppText';
import { useCardStyle } from '../Card';
import { Bar } from '../charts/Bar';
import { getMarketSeries } from '../charts/series';
import { Control } from '../Control';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface Props extends PropsWithChildren {
  holding: Holding;
  barLabel: string;
  barRatio: DecimalValue | null;
  /** What `children` say, for screen readers. */
  accessibilityDetail: string | null;
}

export function HoldingRow({
  holding,
  barLabel,
  barRatio,
  accessibilityDetail,
  children,
}: Props): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const palette = usePalette();
  const cardStyle = useCardStyle();
  const { cTokenAddress, symbol, underlyingDecimals } = holding.position;
  const { name, color } = getMarketSeries(cTokenAddress);
  const amountText = formatTokenAmount(holding.amount, symbol);
  const valueText = formatUsd(holding.valueUsd);
  const apyText = `APY ${formatApy(holding.apy)}`;
  const barText = `${barLabel} ${formatPercent(barRatio)}`;

  return (
    <Control
      testID="holding-row"
      accessibilityLabel={[name, amountText, valueText, apyText, accessibilityDetail, barText]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Opens the market’s details"
      onPress={() => navigation.navigate('MarketDetail', { cTokenAddress })}
      style={cardStyle}
    >
      <View style={styles.summary}>
        <View style={[styles.chip, { borderColor: color }]}>
          <AppText variant="figure" allowFontScaling={false}>
            {underlyingDecimals === null ? '?' : symbol.charAt(0)}
          </AppText>
        </View>
        <View style={styles.figures}>
          <Row justify="space-between">
            <AppText variant="title">{name}</AppText>
            <AppText variant="bodyStrong">{valueText}</AppText>
          </Row>
          <Row justify="space-between">
            <AppText variant="label" isSecondary>
              {amountText}
            </AppText>
            <AppText variant="label" isSecondary>
              {apyText}
            </AppText>
          </Row>
        </View>
      </View>
      {children}
      <Bar fraction={barRatio?.toNumber() ?? 0} color={color} />
      <Row justify="space-between">
        <AppText variant="caption" isSecondary>
          {barText}
        </AppText>
        <Icon name="chevron-forward" size={16} color={palette.strongOutline} />
      </Row>
    </Control>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.row },
  figures: { flex: 1 },
  chip: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 3,
  },
});
