import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ANNOTATION_COLOR, SkinSection, STEEL_COLORS, Tick } from './parts';
import { type GradientColors, LinearFill } from '../parts/fills';
import { TEAL_COLORS } from '../parts/gradients';
import { Highlight, Stroke } from '../parts/strokes';

const WATER_COLORS: GradientColors = ['#A4E2F0', '#3C9FC0'];

const BUBBLES = [
  { cx: 40, cy: 87, r: 6 },
  { cx: 70, cy: 86, r: 7 },
  { cx: 50, cy: 83, r: 8 },
  { cx: 61, cy: 80, r: 9 },
  { cx: 58, cy: 89, r: 5 },
  { cx: 92, cy: 34, r: 6 },
  { cx: 78, cy: 28, r: 3.5 },
  { cx: 104, cy: 46, r: 3 },
];

function GrippedTick({ y }: { y: number }): ReactElement {
  return (
    <G transform={`translate(52 ${y})`}>
      <Path d="M-3 -5L26 -20L72 -34L72 -28L29 -14Z" fill="#6F8792" />
      <Tick transform="translate(0 1)" />
      <LinearFill colors={STEEL_COLORS}>
        <Path d="M-5 -3L30 -10L72 -35L72 -27L33 -3Z" />
      </LinearFill>
    </G>
  );
}

export function GripDrawing(): ReactElement {
  return (
    <G transform="translate(-26 -52) scale(1.5)">
      <GrippedTick y={92} />
      <SkinSection />
    </G>
  );
}

export function PullDrawing(): ReactElement {
  return (
    <>
      <SkinSection surfaceY={86} />
      <GrippedTick y={64} />
      <Stroke d="M47 72L47 77M57 72L57 77" color={ANNOTATION_COLOR} width={1.8} opacity={0.5} />
      <Stroke d="M17 70L17 28M9 36L17 27L25 36" color={ANNOTATION_COLOR} width={4} />
    </>
  );
}

export function CleanDrawing(): ReactElement {
  return (
    <>
      <SkinSection />
      <LinearFill colors={WATER_COLORS}>
        <Path d="M34 24C41 35 47 41 47 49A13 13 0 0 1 21 49C21 41 27 35 34 24Z" />
      </LinearFill>
      <Highlight d="M26 49Q26 55 32 57" width={2.4} opacity={0.7} />
      {/* Soap */}
      <G transform="translate(80 65) rotate(-22)">
        <LinearFill colors={TEAL_COLORS}>
          <Rect x={-23} y={-14} width={46} height={28} rx={11} />
        </LinearFill>
        <Highlight d="M-14 -7L6 -7" width={3} />
      </G>
      <G fill="#FFF" fillOpacity={0.92} stroke="#9CCFDA" strokeWidth={1.2}>
        {BUBBLES.map((bubble) => (
          <Circle key={bubble.cx} {...bubble} />
        ))}
      </G>
    </>
  );
}
