import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  hero: { fontFamily: bold, fontSize: 30, lineHeight: 40 },
  figure: { fontFamily: bold, fontSize: 18, lineHeight: 26 },
  header: { fontFamily: semibold, fontSize: 16, lineHeight: 23 },
  title: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 21 },
  note: { fontFamily: regular, fontSize: 13, lineHeight: 19 },
  noteStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: medium, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 11, lineHeight: 16 },
  pill: { fontFamily: semibold, fontSize: 11, lineHeight: 16 },
  section: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
