import type { ReactNode } from 'react';

import { BANDS } from '../../constants/bands';
import { usePalette } from '../../context/PaletteContext';
import { useClockValue } from '../../hooks/useClockValue';
import { useFocusedTestId } from '../../hooks/useFocusedTestId';
import { getLiveBand } from '../../risk/health';
import type { IncompleteReason, SnapshotProps } from '../../type/snapshot';
import { formatBlockNumber, formatLiveHealthFactor } from '../../utils/format';
import { formatAge } from '../../utils/snapshotAge';
import { AppText } from '../AppText';
import { Hero } from '../Hero';
import { BandPill } from '../Pill';
import { DeprecatedDebtNote, UnbookedInterestNote } from './RiskNotes';

const INCOMPLETE_MESSAGES: Record<IncompleteReason, string> = {
  marketSkipped: 'A market that counts toward it couldn’t be read, so any number could mislead.',
  comptrollerFailed: 'The Comptroller couldn’t value this account, so no number can be checked.',
  mismatch: 'The figures differ from the Comptroller’s own. Refresh, or try another endpoint.',
};

export function BlockCaption({ snapshot, color }: SnapshotProps & { color: string }): ReactNode {
  const ageText = useClockValue((nowMs) => formatAge(snapshot, nowMs));
  return (
    <AppText variant="label" color={color}>
      Block {formatBlockNumber(snapshot.blockNumber)} · {ageText}
    </AppText>
  );
}

export function HealthHero({ snapshot }: SnapshotProps): ReactNode {
  const band = getLiveBand(snapshot);
  const tone = band ? BANDS[band].tone : 'neutral';
  const color = usePalette().tones[tone].onContainer;
  const valueTestId = useFocusedTestId('health-factor');
  const bandTestId = useFocusedTestId('health-band');
  const { incompleteReason } = snapshot;

  return (
    <Hero
      tone={tone}
      caption="Health Factor"
      value={formatLiveHealthFactor(snapshot)}
      valueTestID={valueTestId}
      badges={band && <BandPill band={band} isSolid testID={bandTestId} />}
    >
      <UnbookedInterestNote snapshot={snapshot} color={color} />
      <DeprecatedDebtNote positions={snapshot.positions} color={color} />
      {snapshot.hasShortfall && (
        <AppText variant="label" color={color}>
          The debt is over the borrow limit.
        </AppText>
      )}
      <BlockCaption snapshot={snapshot} color={color} />
      <AppText variant="caption" color={color}>
        {incompleteReason
          ? INCOMPLETE_MESSAGES[incompleteReason]
          : 'Figures match the Comptroller at this block.'}
      </AppText>
    </Hero>
  );
}
