import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES } from '../constants/typography';
import type { Palette } from '../type/theme';

export function buildPaperTheme(palette: Palette): MD3Theme {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
    colors: {
      ...base.colors,
      primary: palette.tones.brand.accent,
      onSurface: palette.text,
      elevation: { ...base.colors.elevation, level3: palette.surface },
    },
  };
}

export function buildNavigationTheme(palette: Palette): Theme {
  const base = palette.isDark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: { ...base.colors, primary: palette.tones.brand.accent, background: palette.page },
  };
}
