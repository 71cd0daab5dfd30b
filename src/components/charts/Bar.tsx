import type { ReactNode } from 'react';
import { Rect, Svg } from 'react-native-svg';

import { usePalette } from '../../context/PaletteContext';

interface Props {
  /** Values above 1 fill the bar. */
  fraction: number;
  color: string;
  height?: number;
  opacity?: number;
}

export function Bar({ fraction, color, height = 8, opacity = 1 }: Props): ReactNode {
  const trackColor = usePalette().mutedFill;
  const shape = { height, rx: height / 2 };
  const fillWidth = `${(Math.min(fraction, 1) * 100).toFixed(2)}%`;
  return (
    <Svg width="100%" height={height} aria-hidden>
      <Rect {...shape} width="100%" fill={trackColor} />
      {fraction > 0 && <Rect {...shape} width={fillWidth} fill={color} opacity={opacity} />}
    </Svg>
  );
}
