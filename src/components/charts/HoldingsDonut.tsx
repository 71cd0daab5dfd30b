import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { OPACITY, RADIUS, SPACING } from '../../constants/layout';
import { usePalette } from '../../context/PaletteContext';
import { useChartSelection } from '../../hooks/useChartSelection';
import { calculateShare, type Holding } from '../../risk/holdings';
import type { DecimalString } from '../../type/market';
import { formatPercent, formatUsd, formatUsdNumber } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Control } from '../Control';
import { buildSlicePath, buildSlicePaths, DONUT_SIZE, DONUT_THICKNESS } from './donutGeometry';
import { getShapePressProps } from './getShapePressProps';
import { getMarketSeries } from './series';

interface Props {
  title: string;
  holdings: Holding[];
  totalLabel: string;
  /** When null, shares are unknown and the ring stays empty. */
  totalUsd: DecimalString | null;
  testID: string;
}

export function HoldingsDonut({ title, holdings, totalLabel, totalUsd, testID }: Props): ReactNode {
  const palette = usePalette();
  const slices = holdings.map((holding) => ({
    ...getMarketSeries(holding.position.cTokenAddress),
    valueUsd: holding.valueUsd,
    share: calculateShare(holding, totalUsd),
  }));
  const paths = buildSlicePaths(slices.map((slice) => slice.share?.toNumber() ?? 0));
  const { selectedItem, toggleItem, isDimmed } = useChartSelection(slices);

  return (
    <Card title={title} testID={testID}>
      <View style={styles.chart}>
        <View style={styles.ringArea}>
          <Svg width={DONUT_SIZE} height={DONUT_SIZE} aria-hidden>
            <Path d={buildSlicePath(0, 1)} fill={palette.mutedFill} />
            {slices.map((slice, index) => (
              <Path
                key={slice.key}
                testID={`slice-${slice.name}`}
                d={paths[index]}
                fill={slice.color}
                fillOpacity={isDimmed(slice) ? OPACITY.dimmed : 1}
                stroke={palette.surface}
                strokeWidth={slice.share?.isLessThan(1) ? 1.5 : 0}
                {...getShapePressProps(() => toggleItem(slice))}
              />
            ))}
          </Svg>
          <View style={styles.center} testID="donut-center" accessible>
            <AppText variant="label" align="center" isSecondary allowFontScaling={false}>
              {selectedItem?.name ?? totalLabel}
            </AppText>
            <AppText variant="title" align="center" allowFontScaling={false}>
              {formatUsdNumber(selectedItem ? selectedItem.valueUsd : totalUsd)}
            </AppText>
            <AppText variant="caption" align="center" isSecondary allowFontScaling={false}>
              USD
            </AppText>
          </View>
        </View>
        <View style={styles.legend}>
          {slices.map((slice) => (
            <Control
              key={slice.key}
              accessibilityLabel={`${slice.name}, ${formatPercent(slice.share)}, ${formatUsd(slice.valueUsd)}`}
              aria-selected={slice === selectedItem}
              onPress={() => toggleItem(slice)}
              style={[
                styles.legendRow,
                slice === selectedItem && { backgroundColor: palette.mutedFill },
              ]}
            >
              <View style={[styles.swatch, { backgroundColor: slice.color }]} />
              <AppText variant="note" style={styles.legendName}>
                {slice.name}
              </AppText>
              <AppText variant="noteStrong">{formatPercent(slice.share)}</AppText>
            </Control>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The legend sits beside the ring when the card is wide enough, and below it otherwise.
  chart: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.tile },
  ringArea: { flexGrow: 1, flexBasis: DONUT_SIZE, alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, flexBasis: DONUT_SIZE },
  center: { position: 'absolute', width: DONUT_SIZE - 2 * DONUT_THICKNESS, pointerEvents: 'none' },
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tile,
    paddingHorizontal: SPACING.tile,
    borderRadius: RADIUS.chip,
  },
  legendName: { flex: 1 },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.pill },
});
