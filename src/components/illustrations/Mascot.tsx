import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Canvas } from './parts/Canvas';
import type { GradientColors } from './parts/fills';
import { MascotFigure, type MascotPose } from './parts/MascotFigure';

const RIM_COLORS: GradientColors = ['#7CCB3C', '#0F766E'];
const HANDLE_COLORS: GradientColors = ['#1A917D', '#0F6356'];
const SPARKLE_PATH =
  'M132 17Q133.5 24.5 141 26Q133.5 27.5 132 35Q130.5 27.5 123 26Q130.5 24.5 132 17Z';

interface MascotProps {
  size: number;
  pose?: MascotPose;
}

export const Mascot = memo(function Mascot({ size, pose = 'smiling' }: MascotProps): ReactElement {
  return (
    <Canvas size={size} viewBoxSize={160}>
      <MascotFigure pose={pose} rimColors={RIM_COLORS} handleColors={HANDLE_COLORS} />
      {pose === 'smiling' && <Path d={SPARKLE_PATH} fill="#2DB8A3" />}
    </Canvas>
  );
});
