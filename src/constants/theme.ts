import { DARK_COLORS, DARK_SHADOWS, LIGHT_COLORS, LIGHT_SHADOWS } from './colors';

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: typeof LIGHT_COLORS;
  shadows: typeof LIGHT_SHADOWS;
}

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS, shadows: LIGHT_SHADOWS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS, shadows: DARK_SHADOWS },
};

type ToneColors = Record<'accent' | 'tint' | 'border' | 'solid' | 'onSolid', ColorName>;

/** One accent at several strengths. The three triage tones are reserved for triage. */
export const TONES = {
  teal: {
    accent: 'teal',
    tint: 'tealTint',
    border: 'tealBorder',
    solid: 'teal',
    onSolid: 'onTeal',
  },
  neutral: {
    accent: 'textSecondary',
    tint: 'inset',
    border: 'border',
    solid: 'text',
    onSolid: 'card',
  },
  self_care: {
    accent: 'selfCare',
    tint: 'selfCareTint',
    border: 'selfCareBorder',
    solid: 'selfCareSolid',
    onSolid: 'onSelfCare',
  },
  see_doctor_soon: {
    accent: 'seeDoctorSoon',
    tint: 'seeDoctorSoonTint',
    border: 'seeDoctorSoonBorder',
    solid: 'seeDoctorSoonSolid',
    onSolid: 'onSeeDoctorSoon',
  },
  emergency: {
    accent: 'emergency',
    tint: 'emergencyTint',
    border: 'emergencyBorder',
    solid: 'emergencySolid',
    onSolid: 'onEmergency',
  },
} as const satisfies Record<string, ToneColors>;
export type Tone = keyof typeof TONES;
