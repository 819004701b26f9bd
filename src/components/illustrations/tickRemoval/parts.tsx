import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { type GradientColors, type GradientStop, LinearFill, RadialFill } from '../parts/fills';
import { TICK_SHELL_COLORS } from '../parts/gradients';
import { Highlight, Stroke } from '../parts/strokes';

/** Visible on both the light and the dark theme's tile. */
export const ANNOTATION_COLOR = '#12897C';
export const STEEL_COLORS: GradientColors = ['#CBD8DE', '#6F8792'];

const SKIN_SECTION_COLORS: GradientColors = ['#EDBE98', '#D69A6C'];
const BITE_STOPS: readonly GradientStop[] = [
  { offset: 0, opacity: 0.6 },
  { offset: 1, opacity: 0 },
];
const CHITIN_COLOR = '#43302D';

/** A side view with the bite at x = 52. `surfaceY` below 92 raises the skin at the bite. */
export function SkinSection({ surfaceY = 92 }: { surfaceY?: number }): ReactElement {
  return (
    <>
      <LinearFill colors={SKIN_SECTION_COLORS} direction="vertical">
        <Path d={`M0 94C24 91 38 92 46 ${surfaceY}q6 -4 12 0C68 92 96 91 120 94V120H0Z`} />
      </LinearFill>
      <RadialFill color="#D0454F" stops={BITE_STOPS}>
        <Ellipse cx={52} cy={surfaceY + 7} rx={18} ry={7} />
      </RadialFill>
    </>
  );
}

/** The mouthparts are at the origin. The default `transform` attaches them to `SkinSection`. */
export function Tick({ transform = 'translate(52 93)' }: { transform?: string }): ReactElement {
  return (
    <G transform={transform}>
      <Stroke
        d="M5 -13L12 -11L15 -6M7 -17L15 -17L19 -13M8 -21L16 -24L20 -22M8 -25L14 -31L15 -36M-5 -13L-12 -11L-15 -6M-7 -17L-15 -17L-19 -13M-8 -21L-16 -24L-20 -22M-8 -25L-14 -31L-15 -36"
        color={CHITIN_COLOR}
        width={1.8}
      />
      <Stroke d="M0 -9L0 -1" color={CHITIN_COLOR} width={4} />
      <LinearFill colors={TICK_SHELL_COLORS}>
        <Path d="M0 -8C7 -8 11 -19 11 -26C11 -40 -11 -40 -11 -26C-11 -19 -7 -8 0 -8Z" />
      </LinearFill>
      <Ellipse cy={-15} rx={5.5} ry={7} fill={CHITIN_COLOR} />
      <Highlight d="M-6 -26Q-6 -32 -2 -33" width={1.8} />
    </G>
  );
}
