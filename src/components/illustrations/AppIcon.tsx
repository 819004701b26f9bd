import { memo, type ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { Canvas } from './parts/Canvas';
import { type GradientColors, type GradientStop, LinearFill, RadialFill } from './parts/fills';
import { MascotFigure } from './parts/MascotFigure';

const VIEW_BOX_SIZE = 1024;
const BACKGROUND_COLORS: GradientColors = ['#14806F', '#06231B'];
const RIM_COLORS: GradientColors = ['#B4F26A', '#2DC7AC'];
const HANDLE_COLORS: GradientColors = ['#6FDDA8', '#27B5A0'];
const GLOW_STOPS: readonly GradientStop[] = [
  { offset: 0, opacity: 0.35 },
  { offset: 1, opacity: 0 },
];

export const AppIcon = memo(function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <Canvas size={size} viewBoxSize={VIEW_BOX_SIZE}>
      <LinearFill colors={BACKGROUND_COLORS}>
        <Rect width={VIEW_BOX_SIZE} height={VIEW_BOX_SIZE} />
      </LinearFill>
      <RadialFill color="#6EE041" stops={GLOW_STOPS}>
        <Circle cx={470} cy={460} r={520} />
      </RadialFill>
      <G transform="translate(44 56) scale(5.8)">
        <MascotFigure pose="smiling" rimColors={RIM_COLORS} handleColors={HANDLE_COLORS} />
      </G>
    </Canvas>
  );
});
