import { memo, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { SkinMark, SkinTone } from '@/types/content';

import { Canvas } from './parts/Canvas';
import { LinearFill } from './parts/fills';
import { Stroke } from './parts/strokes';
import { Lesion } from './skinMarks/Lesion';
import { SKIN_MARK_SHAPES } from './skinMarks/skinMarkShapes';
import { SKIN_PALETTES } from './skinMarks/skinPalettes';

const PORES_PATH =
  'M12 18h0.1M33 9h0.1M71 12h0.1M104 20h0.1M111 52h0.1M9 58h0.1M17 101h0.1M52 111h0.1M88 108h0.1M108 90h0.1M50 24h0.1M24 44h0.1M96 66h0.1M64 98h0.1';

interface SkinMarkIllustrationProps {
  mark: SkinMark;
  skinTone: SkinTone;
}

/** Covers its parent, which must have a size. A parent that is not square crops the drawing. */
export const SkinMarkIllustration = memo(function SkinMarkIllustration({
  mark,
  skinTone,
}: SkinMarkIllustrationProps): ReactElement {
  const palette = SKIN_PALETTES[skinTone];

  return (
    <Canvas size="100%">
      <LinearFill colors={palette.skin}>
        <Rect width={120} height={120} />
      </LinearFill>
      <Stroke d={PORES_PATH} color={palette.pore} width={1} opacity={0.35} />
      {SKIN_MARK_SHAPES[mark].map((shape, index) => (
        <Lesion key={index} shape={shape} palette={palette} />
      ))}
    </Canvas>
  );
});
