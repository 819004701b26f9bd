import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { type GradientColors, LinearFill } from '../parts/fills';
import { SKIN_COLORS } from '../parts/gradients';
import { Highlight, Stroke } from '../parts/strokes';

const WELT_COLORS: GradientColors = ['#FDE2D4', '#F0AE9E'];

const WELTS_PATH = [
  'M31 45C30 35 41 29 49 33C57 29 68 36 64 45C67 54 57 61 49 57C41 62 30 55 31 45Z',
  'M58 76C57 68 66 64 72 67C79 61 92 67 88 77C90 86 79 92 72 87C65 91 56 85 58 76Z',
  'M31 76C31 69 43 68 45 75C48 84 32 87 31 76Z',
  'M77 45C77 38 88 39 88 45C89 53 77 53 77 45Z',
].join('');

export function HivesWeltDrawing(): ReactElement {
  return (
    <>
      <LinearFill colors={SKIN_COLORS}>
        <Circle cx={60} cy={60} r={48} />
      </LinearFill>
      <Stroke d={WELTS_PATH} color="#D9505C" width={14} opacity={0.12} />
      <Stroke d={WELTS_PATH} color="#D9505C" width={9} opacity={0.18} />
      <Stroke d={WELTS_PATH} color="#D0454F" width={4} opacity={0.3} />
      <LinearFill colors={WELT_COLORS}>
        <Path d={WELTS_PATH} />
      </LinearFill>
      <Highlight d="M37 44Q37 38 44 38M64 75Q65 71 69 72" width={2.4} opacity={0.75} />
    </>
  );
}
