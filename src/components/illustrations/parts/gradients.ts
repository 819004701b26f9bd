import type { GradientColors, GradientStop } from './fills';

export const SKIN_COLORS: GradientColors = ['#F0C4A0', '#DCA074'];
export const TEAL_COLORS: GradientColors = ['#5FD3BF', '#12897C'];
export const TICK_SHELL_COLORS: GradientColors = ['#D9773F', '#963619'];

/** Inflamed skin that fades into the surrounding skin. */
export const FLARE_STOPS: readonly GradientStop[] = [
  { offset: 0, opacity: 0.75 },
  { offset: 0.45, opacity: 0.42 },
  { offset: 1, opacity: 0 },
];
