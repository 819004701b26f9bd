import type { SkinTone } from '@/types/content';

import type { GradientColors } from '../parts/fills';

export interface SkinPalette {
  skin: GradientColors;
  pore: string;
  flare: string;
  swelling: string;
  highlight: string;
  punctum: string;
  fluid: string;
}

export const SKIN_PALETTES: Record<SkinTone, SkinPalette> = {
  light: {
    skin: ['#FADFCB', '#EFC4A8'],
    pore: '#C98F72',
    flare: '#E2566A',
    swelling: '#E8828A',
    highlight: '#FBD5CB',
    punctum: '#A82B40',
    fluid: '#FFF6DF',
  },
  medium: {
    skin: ['#D6A073', '#BC8154'],
    pore: '#8A5630',
    flare: '#A8353A',
    swelling: '#BC5C4C',
    highlight: '#E3A787',
    punctum: '#701E24',
    fluid: '#F7E6C2',
  },
  dark: {
    skin: ['#85573D', '#6B422D'],
    pore: '#361C10',
    flare: '#300A22',
    swelling: '#632838',
    highlight: '#C48C7C',
    punctum: '#240A18',
    fluid: '#E3CBA4',
  },
};
