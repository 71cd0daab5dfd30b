import { memo, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DetailLine } from '../../../components/DetailLine';
import type { AssetRisk, LiquidationAnalysis } from '../../../risk/liquidation';
import { formatLiquidationShock, formatUsd } from '../../../utils/format';

interface Props {
  analysis: LiquidationAnalysis;
  hasOverrides: boolean;
}

function explainUniformThreshold(analysis: LiquidationAnalysis): string {
  const { isAlreadyLiquidatable, uniformThreshold, nearestAssetThreshold } = analysis;
  if (isAlreadyLiquidatable) return 'It can be liquidated at current prices.';
  if (uniformThreshold) {
    const verb = uniformThreshold.direction === 'below' ? 'fall' : 'rise';
    return `Liquidation starts if all non-stable prices ${verb} together by more than this.`;
  }
  if (!nearestAssetThreshold) return 'No price move alone reaches liquidation.';

  const { symbol, shock } = nearestAssetThreshold;
  return `That doesn’t mean safe: ${symbol} alone moving ${formatLiquidationShock(shock)} reaches liquidation.`;
}

function PriceLine({ asset, fallbackText }: { asset: AssetRisk; fallbackText: string }): ReactNode {
  const { symbol, threshold } = asset;
  const livePriceText = `Now ${formatUsd(asset.livePriceUsd)}`;
  if (!threshold) return <DetailLine label={symbol} value={fallbackText} caption={livePriceText} />;

  return (
    <DetailLine
      label={symbol}
      value={`${threshold.direction === 'below' ? 'Below' : 'Above'} ${formatUsd(threshold.priceUsd)}`}
      caption={`${livePriceText} · ${formatLiquidationShock(threshold.shock)}`}
    />
  );
}

/** Memoized: it works from live prices, so a slider step does not change it. */
export const LiquidationCard = memo(function LiquidationCard(props: Props): ReactNode {
  const { analysis, hasOverrides } = props;
  const { uniformThreshold, assets } = analysis;
  const fallbackText = analysis.isAlreadyLiquidatable ? 'Already liquidatable' : 'None';
  return (
    <>
      <Card title="Liquidation shock">
        <AppText variant="figure" testID="liquidation-shock">
          {uniformThreshold ? formatLiquidationShock(uniformThreshold.shock) : fallbackText}
        </AppText>
        <AppText variant="note" isSecondary>
          {explainUniformThreshold(analysis)}
          {hasOverrides && ' This figure ignores the slider and the overrides.'}
        </AppText>
      </Card>
      {assets.length > 0 && (
        <Card title="Liquidation prices" testID="liquidation-prices">
          <AppText variant="note" isSecondary>
            For each asset, while every other price stands still.
          </AppText>
          {assets.map((asset) => (
            <PriceLine key={asset.symbol} asset={asset} fallbackText={fallbackText} />
          ))}
        </Card>
      )}
    </>
  );
});
