import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Control } from '../../../components/Control';
import { FigureText } from '../../../components/FigureText';
import { IconChip } from '../../../components/Icon';
import { BandPill, Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { BANDS } from '../../../constants/bands';
import { usePalette } from '../../../context/PaletteContext';
import type { WatchedAddress } from '../../../type/watchlist';
import { getAddressName, shortenAddress } from '../../../utils/names';
import { useRowSummary, type RowSummary } from '../useRowSummary';
import { styles } from '../watchlistStyles';

interface Props extends Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  entry: WatchedAddress;
  isSelected: boolean;
}

function buildAccessibilityLabel(name: string, { figures, status, flags }: RowSummary): string {
  const parts = [
    name,
    figures && `health factor ${figures.healthFactor}`,
    figures?.band && BANDS[figures.band].label,
    figures?.riskWarning,
    figures && `${figures.netCaption} ${figures.netPosition}`,
    status,
    ...flags,
  ];
  return parts.filter(Boolean).join(', ');
}

export function RowBody({ entry, isSelected, ...controlProps }: Props): ReactNode {
  const palette = usePalette();
  const summary = useRowSummary(entry.id);
  const { figures } = summary;
  const name = getAddressName(entry);

  return (
    <Control
      {...controlProps}
      testID="watch-row"
      accessibilityLabel={buildAccessibilityLabel(name, summary)}
      aria-selected={isSelected}
      style={styles.rowBody}
    >
      <View style={styles.rowIdentity}>
        <IconChip
          name={isSelected ? 'eye' : 'eye-outline'}
          tone={isSelected ? 'brand' : 'neutral'}
          size={44}
        />
        <View style={styles.rowNames}>
          <AppText variant="title">{name}</AppText>
          {entry.label !== null && (
            <AppText variant="label" isSecondary>
              {shortenAddress(entry.address)}
            </AppText>
          )}
        </View>
      </View>
      {figures && (
        <Row justify="space-between">
          <View>
            <AppText variant="caption" isSecondary>
              Health factor
            </AppText>
            <Row>
              <FigureText variant="figure">{figures.healthFactor}</FigureText>
              {figures.band && <BandPill band={figures.band} />}
            </Row>
          </View>
          <View style={styles.rowNetPosition}>
            <AppText variant="caption" align="right" isSecondary>
              {figures.netCaption}
            </AppText>
            <AppText variant="bodyStrong" align="right" style={styles.rowNetValue}>
              {figures.netPosition}
            </AppText>
          </View>
        </Row>
      )}
      {figures?.riskWarning ? (
        <AppText variant="label" color={palette.tones.red.accent}>
          {figures.riskWarning}
        </AppText>
      ) : null}
      <Row>
        <AppText variant="caption" isSecondary>
          {summary.status}
        </AppText>
        {summary.flags.map((flag) => (
          <Pill key={flag} label={flag} tone="amber" />
        ))}
      </Row>
    </Control>
  );
}
