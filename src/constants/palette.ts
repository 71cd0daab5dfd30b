import type { Palette } from '../type/theme';

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  brand: '#C26144',
  onAccent: '#FFFFFF',
  page: '#F8F6F4',
  surface: '#FFFCFA',
  mutedFill: '#E9E2DE',
  text: '#1F1B18',
  secondaryText: '#4F4742',
  placeholderText: '#756C66',
  strongOutline: '#817872',
  outline: '#CAC4D0',
  cardShadow: '0 2px 6px rgba(31, 27, 24, 0.08)',
  tones: {
    brand: { accent: '#A84E33', container: '#F6E1DA', onContainer: '#4F2315' },
    neutral: { accent: '#4F4742', container: '#E9E2DE', onContainer: '#1F1B18' },
    green: { accent: '#15803D', container: '#DCFCE7', onContainer: '#14532D' },
    amber: { accent: '#B45309', container: '#FEF3C7', onContainer: '#78350F' },
    red: { accent: '#DC2626', container: '#FEE2E2', onContainer: '#7F1D1D' },
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  brand: '#C26144',
  onAccent: '#2F140C',
  page: '#171311',
  surface: '#221D1B',
  mutedFill: '#3A322F',
  text: '#EAE3DF',
  secondaryText: '#CEC4BE',
  placeholderText: '#9A908A',
  strongOutline: '#9A908A',
  outline: '#49454F',
  cardShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
  tones: {
    brand: { accent: '#E08A6E', container: '#6E3A29', onContainer: '#F6E1DA' },
    neutral: { accent: '#CEC4BE', container: '#3A322F', onContainer: '#EAE3DF' },
    green: { accent: '#4ADE80', container: '#14532D', onContainer: '#DCFCE7' },
    amber: { accent: '#FBBF24', container: '#422006', onContainer: '#FEF3C7' },
    red: { accent: '#F87171', container: '#7F1D1D', onContainer: '#FEE2E2' },
  },
};

export const TAB_BAR_COLORS = {
  background: '#1C1917',
  active: '#FFFFFF',
  inactive: '#A4A3A2',
};

export const UNKNOWN_MARKET_COLOR = '#817872';

/** Keyed by market name. Mid-tones, so that each has 3:1 contrast on both surfaces. */
export const MARKET_COLORS: Partial<Record<string, string>> = {
  AAVE: '#9B5DB8',
  BAT: '#DD4F5E',
  COMP: '#4C9A3F',
  DAI: '#B5891B',
  ETH: '#C26144',
  FEI: '#5E8C6F',
  LINK: '#6C6FD9',
  MKR: '#2F97AD',
  REP: '#A8698A',
  SAI: '#90733B',
  SUSHI: '#C060C0',
  TUSD: '#6885A0',
  UNI: '#D6558F',
  USDC: '#3C82C9',
  USDP: '#7F9130',
  USDT: '#23977F',
  WBTC: '#8468A8',
  'WBTC (legacy)': '#926F65',
  YFI: '#D47720',
  ZRX: '#78808A',
};
