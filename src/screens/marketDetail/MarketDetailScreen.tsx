import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { DetailLine } from '../../components/DetailLine';
import { EmptyState } from '../../components/EmptyState';
import { Hero } from '../../components/Hero';
import { Pill } from '../../components/Pill';
import { BlockCaption } from '../../components/position/HealthHero';
import { PositionScreen } from '../../components/position/PositionScreen';
import { DeprecatedDebtNote } from '../../components/position/RiskNotes';
import { usePalette } from '../../context/PaletteContext';
import { getHolding, type Holding } from '../../risk/holdings';
import { calculateMarketUtilization, findMarketInfo } from '../../risk/marketFigures';
import type { StackScreenProps } from '../../type/navigation';
import type { SnapshotProps } from '../../type/snapshot';
import { formatApy, formatPercent, formatTokenAmount, formatUsd } from '../../utils/format';
import { getMarketName, shortenAddress } from '../../utils/names';

type Props = StackScreenProps<'MarketDetail'>;

function HoldingLine({ label, holding }: { label: string; holding: Holding }): ReactNode {
  const amountText = formatTokenAmount(holding.amount, holding.position.symbol);
  return <DetailLine label={label} value={amountText} caption={formatUsd(holding.valueUsd)} />;
}

function MarketContent({ snapshot }: SnapshotProps): ReactNode {
  const { cTokenAddress } = useRoute<Props['route']>().params;
  const { tones } = usePalette();
  const position = snapshot.positions.find((market) => market.cTokenAddress === cTokenAddress);
  if (!position) {
    return (
      <EmptyState
        icon="search-outline"
        title="No position in this market"
        help="This address has left it. Go back to see its other markets."
      />
    );
  }

  const utilization = calculateMarketUtilization(findMarketInfo(snapshot, cTokenAddress));
  return (
    <>
      <Hero
        tone="neutral"
        caption="Oracle price"
        value={formatUsd(position.priceUsd)}
        valueTestID="market-price"
        badges={position.isDeprecated && <Pill label="Retired market" tone="red" isSolid />}
      >
        <BlockCaption snapshot={snapshot} color={tones.neutral.onContainer} />
      </Hero>
      <Columns
        first={
          <Card title="This address" testID="market-holdings">
            <HoldingLine label="Supplied" holding={getHolding(position, 'supply')} />
            <HoldingLine label="Borrowed" holding={getHolding(position, 'borrow')} />
            <DetailLine label="Collateral" value={position.isCollateral ? 'On' : 'Off'} />
            <DeprecatedDebtNote positions={[position]} color={tones.red.accent} />
          </Card>
        }
        second={
          <Card title="Market" testID="market-figures">
            <DetailLine label="Supply APY" value={formatApy(position.supplyApy)} />
            <DetailLine label="Borrow APY" value={formatApy(position.borrowApy)} />
            <DetailLine label="Market utilization" value={formatPercent(utilization)} />
            <DetailLine
              label="Collateral factor"
              value={formatPercent(position.collateralFactor)}
            />
            <DetailLine label="Contract" value={shortenAddress(cTokenAddress)} />
          </Card>
        }
      />
    </>
  );
}

export function MarketDetailScreen({ route }: Props): ReactNode {
  return (
    <PositionScreen
      title={`${getMarketName(route.params.cTokenAddress)} market`}
      exitAction="back"
      skeletonLayout="rows"
      Content={MarketContent}
    />
  );
}
