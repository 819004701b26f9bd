import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { type GradientColors, LinearFill } from './fills';
import { Highlight, Stroke } from './strokes';

export type MascotPose = 'smiling' | 'searching';

const GLASS_COLORS: GradientColors = ['#FFF', '#C6F0E4'];
const FACE_COLOR = '#0D2A22';

const FACES = {
  smiling: { leftEyeX: 55, rightEyeX: 85, eyeY: 67, mouthPath: 'M62 80Q70 88 78 80' },
  searching: { leftEyeX: 52, rightEyeX: 80, eyeY: 62, mouthPath: 'M61 77Q66 81 71 77' },
};

function EyeAndCheek({
  x,
  y,
  cheekOffsetX,
}: {
  x: number;
  y: number;
  cheekOffsetX: number;
}): ReactElement {
  return (
    <>
      <Ellipse cx={x + cheekOffsetX} cy={y + 12} rx={6} ry={3.8} fill="#F9A9A0" fillOpacity={0.6} />
      <Ellipse cx={x} cy={y} rx={4.8} ry={6.4} fill={FACE_COLOR} />
      <Circle cx={x - 1.4} cy={y - 2.6} r={1.9} fill="#FFF" />
    </>
  );
}

interface MascotFigureProps {
  pose: MascotPose;
  rimColors: GradientColors;
  handleColors: GradientColors;
}

/** Drawn in a square of 160 units. */
export function MascotFigure({ pose, rimColors, handleColors }: MascotFigureProps): ReactElement {
  const face = FACES[pose];

  return (
    <>
      {/* Handle */}
      <Stroke d="M104 102L114 112" color="#2DB8A3" width={13} />
      <LinearFill colors={handleColors}>
        <Path d="M126.4 109.6L145.4 128.6A10.46 10.46 0 0 1 130.6 143.4L111.6 124.4A10.46 10.46 0 0 1 126.4 109.6Z" />
      </LinearFill>
      <Highlight d="M122 114.5L139 131.5" width={3} opacity={0.22} />
      {/* Lens */}
      <LinearFill colors={rimColors}>
        <Circle cx={70} cy={68} r={54} />
      </LinearFill>
      <Circle cx={70} cy={68} r={44} fill="#0B4A40" fillOpacity={0.35} />
      <LinearFill colors={GLASS_COLORS}>
        <Circle cx={70} cy={68} r={42} />
      </LinearFill>
      <Path d="M108 56A40 40 0 0 1 44 99C76 108 106 88 108 56Z" fill="#6FCDB6" fillOpacity={0.3} />
      <Highlight d="M38 57A34 34 0 0 1 56 37" width={5} opacity={1} />
      <Highlight d="M25 50A48.5 48.5 0 0 1 58 21" width={3} />
      {/* Face */}
      <EyeAndCheek x={face.leftEyeX} y={face.eyeY} cheekOffsetX={-10} />
      <EyeAndCheek x={face.rightEyeX} y={face.eyeY} cheekOffsetX={10} />
      <Stroke d={face.mouthPath} color={FACE_COLOR} width={3.6} />
    </>
  );
}
