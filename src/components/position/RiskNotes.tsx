import type { ReactNode } from 'react';

import { listDeprecatedDebts } from '../../risk/health';
import { assessUnbookedInterest } from '../../risk/unbookedInterest';
import type { MarketPosition } from '../../type/market';
import type { SnapshotProps } from '../../type/snapshot';
import { DASH, formatHealthFactor } from '../../utils/format';
import { joinMarketNames } from '../../utils/names';
import { AppText } from '../AppText';
import { Banner } from '../Banner';

/** Null when `positions` hold no debt in a deprecated market. */
export function describeDeprecatedDebts(positions: MarketPosition[]): string | null {
  const debts = listDeprecatedDebts(positions);
  if (debts.length === 0) return null;
  const predicate = debts.length === 1 ? 'is a retired market' : 'are retired markets';
  return `${joinMarketNames(debts)} ${predicate}: debt there can be liquidated at any health factor.`;
}

export function DeprecatedDebtNote(props: {
  positions: MarketPosition[];
  color: string;
}): ReactNode {
  const message = describeDeprecatedDebts(props.positions);
  if (message === null) return null;
  return (
    <AppText variant="label" color={props.color}>
      {message}
    </AppText>
  );
}

export function UnbookedInterestNote({
  snapshot,
  color,
}: SnapshotProps & { color: string }): ReactNode {
  const effect = assessUnbookedInterest(snapshot);
  if (effect.kind === 'negligible') return null;

  const figure = effect.kind === 'unknown' ? DASH : formatHealthFactor(effect.healthFactor);
  const text = `With interest not yet booked: ${figure}`;
  if (effect.kind === 'liquidatable') {
    return <Banner tone="red" title={text} detail="This position is open to liquidation." />;
  }
  return (
    <AppText variant="label" color={color}>
      {text}
    </AppText>
  );
}
