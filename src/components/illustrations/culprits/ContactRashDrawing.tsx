import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { type GradientColors, LinearFill, RadialFill } from '../parts/fills';
import { FLARE_STOPS, SKIN_COLORS } from '../parts/gradients';
import { Stroke } from '../parts/strokes';

const LEAF_COLORS: GradientColors = ['#7DBE4A', '#2F7D4A'];

const BLISTERS = [
  { cx: 31, cy: 80, r: 2.6 },
  { cx: 37, cy: 73, r: 3.6 },
  { cx: 43, cy: 65, r: 3 },
  { cx: 48, cy: 57, r: 3.8 },
  { cx: 53, cy: 92, r: 2.4 },
  { cx: 60, cy: 86, r: 3.6 },
  { cx: 68, cy: 79, r: 2.8 },
];

function Leaf({ angle, scale }: { angle: number; scale: number }): ReactElement {
  return (
    <G transform={`translate(83 48) rotate(${angle}) scale(${scale})`}>
      <LinearFill colors={LEAF_COLORS}>
        <Path d="M0 -3C-12 -8 -15 -20 -10 -27L-8 -26C-7 -33 -3 -38 0 -42C3 -38 8 -31 9 -24L12 -25C14 -16 10 -7 0 -3Z" />
      </LinearFill>
      <Stroke d="M0 0L0 -33M0 -11L-7 -19M0 -16L6 -23" color="#E6F6D2" width={1.2} opacity={0.8} />
    </G>
  );
}

export function ContactRashDrawing(): ReactElement {
  return (
    <>
      <LinearFill colors={SKIN_COLORS}>
        <Circle cx={54} cy={66} r={45} />
      </LinearFill>
      <RadialFill color="#D0454F" stops={FLARE_STOPS}>
        <Ellipse cx={43} cy={66} rx={35} ry={13} transform="rotate(-52 43 66)" />
        <Ellipse cx={62} cy={84} rx={28} ry={11} transform="rotate(-42 62 84)" />
      </RadialFill>
      {BLISTERS.map(({ cx, cy, r }) => (
        <G key={cx}>
          <Circle cx={cx + 0.5} cy={cy + 0.7} r={r + 0.5} fill="#B93742" fillOpacity={0.55} />
          <Circle cx={cx} cy={cy} r={r} fill="#FBDDCC" />
        </G>
      ))}
      <Stroke d="M83 48Q85 60 94 70" color="#2F7D4A" width={2.4} />
      <Leaf angle={-88} scale={0.8} />
      <Leaf angle={66} scale={0.8} />
      <Leaf angle={-12} scale={1.04} />
    </>
  );
}
