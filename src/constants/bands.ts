import type { HealthBand } from '../type/snapshot';
import type { ToneName } from '../type/theme';

export const BANDS: Record<HealthBand, { label: string; tone: ToneName }> = {
  healthy: { label: 'Healthy', tone: 'green' },
  caution: { label: 'Caution', tone: 'amber' },
  atRisk: { label: 'At risk', tone: 'red' },
  liquidatable: { label: 'Liquidatable', tone: 'red' },
};
