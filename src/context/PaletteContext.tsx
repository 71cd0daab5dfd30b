import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/palette';
import type { Palette } from '../type/theme';

const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
