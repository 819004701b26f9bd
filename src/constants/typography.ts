import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import type { TextStyle } from 'react-native';

/** Each weight is a separate family, because Android ignores `fontWeight` for loaded fonts. */
export const FONT_FAMILIES = {
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
  black: 'Inter-Black',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const FONT_ASSETS = {
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.extrabold]: Inter_800ExtraBold,
  [FONT_FAMILIES.black]: Inter_900Black,
};

const { medium, bold, extrabold, black } = FONT_FAMILIES;

export const TEXT_STYLES = {
  numericDisplay: { fontSize: 40, lineHeight: 44, fontFamily: black, letterSpacing: -1.6 },
  display: { fontSize: 34, lineHeight: 38, fontFamily: black, letterSpacing: -0.95 },
  heading: { fontSize: 28, lineHeight: 32, fontFamily: black, letterSpacing: -0.7 },
  section: { fontSize: 20, lineHeight: 25, fontFamily: extrabold, letterSpacing: -0.4 },
  title: { fontSize: 16, lineHeight: 21, fontFamily: extrabold, letterSpacing: -0.2 },
  lead: { fontSize: 16, lineHeight: 24, fontFamily: medium, letterSpacing: -0.15 },
  body: { fontSize: 15, lineHeight: 21, fontFamily: medium, letterSpacing: -0.15 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontFamily: bold, letterSpacing: -0.15 },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: medium, letterSpacing: -0.05 },
  micro: { fontSize: 12, lineHeight: 15, fontFamily: bold },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: extrabold,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
/** For narrow columns, where larger text would break inside words. */
export const MAX_COLUMN_FONT_SCALE = 1.4;
/** For headers, footers and camera controls, which do not scroll. */
export const MAX_PINNED_FONT_SCALE = 1.25;
