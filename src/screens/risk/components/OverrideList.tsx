import { memo, useState, type Dispatch, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Control } from '../../../components/Control';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { usePalette } from '../../../context/PaletteContext';
import type { Asset, Shocks } from '../../../risk/simulateShocks';
import { styles } from '../riskStyles';
import type { ShockAction } from '../shocksReducer';
import { ShockReadout, ShockStepper } from './ShockControls';

interface RowProps {
  asset: Asset;
  /** Undefined when the asset has no override. */
  percent: number | undefined;
  dispatchShock: Dispatch<ShockAction>;
}

const OverrideRow = memo(function OverrideRow(props: RowProps): ReactNode {
  const { asset, percent, dispatchShock } = props;
  const { symbol } = asset;
  const color = usePalette().tones.brand.accent;
  const isOverridden = percent !== undefined;
  return (
    <Row justify="flex-end">
      <Control
        role="checkbox"
        accessibilityLabel={`Override ${symbol}`}
        aria-checked={isOverridden}
        onPress={() => dispatchShock({ type: 'toggleOverride', asset })}
        style={styles.overrideToggle}
      >
        <Icon name={isOverridden ? 'checkbox' : 'square-outline'} size={22} color={color} />
        <AppText variant="noteStrong">{symbol}</AppText>
        {!isOverridden && (
          <AppText variant="label" align="right" isSecondary style={styles.fill}>
            {asset.isStable ? 'Stable, not moved' : 'Follows the slider'}
          </AppText>
        )}
      </Control>
      {isOverridden && (
        <ShockStepper
          percent={percent}
          onChange={(nextPercent) =>
            dispatchShock({ type: 'setOverride', symbol, percent: nextPercent })
          }
          subject={`${symbol} shock`}
          testIDPrefix={`override-${symbol}`}
        >
          <ShockReadout percent={percent} />
        </ShockStepper>
      )}
    </Row>
  );
});

interface ListProps {
  assets: Asset[];
  overridePercents: Shocks['overridePercents'];
  dispatchShock: Dispatch<ShockAction>;
}

/** Memoized, so that a slider step does not re-render up to 19 rows. */
export const OverrideList = memo(function OverrideList(props: ListProps): ReactNode {
  const { assets, overridePercents, dispatchShock } = props;
  const chevronColor = usePalette().strongOutline;
  const [isExpanded, setIsExpanded] = useState(false);
  const overrideCount = Object.keys(overridePercents).length;
  const countText = overrideCount === 0 ? 'None set' : `${overrideCount} set`;

  return (
    <View style={styles.overrideList}>
      <Divider />
      <Control
        accessibilityLabel={`Per-asset overrides, ${countText}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.overrideToggle}
      >
        <AppText variant="noteStrong">Per-asset overrides</AppText>
        <AppText variant="label" align="right" isSecondary style={styles.fill}>
          {countText}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={chevronColor} />
      </Control>
      {isExpanded &&
        assets.map((asset) => (
          <OverrideRow
            key={asset.symbol}
            asset={asset}
            percent={overridePercents[asset.symbol]}
            dispatchShock={dispatchShock}
          />
        ))}
    </View>
  );
});
