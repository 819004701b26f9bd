import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ANNOTATION_COLOR, SkinSection, STEEL_COLORS, Tick } from './parts';
import { type GradientColors, type GradientStop, LinearFill, RadialFill } from '../parts/fills';
import { SKIN_COLORS, TEAL_COLORS } from '../parts/gradients';
import { Highlight, Stroke } from '../parts/strokes';

const DIAL_COLORS: GradientColors = ['#FFF', '#DDF3EC'];
const SPRAY_COLOR = '#5DB9D6';
const MIST_STOPS: readonly GradientStop[] = [
  { offset: 0.5, opacity: 0.5 },
  { offset: 1, opacity: 0 },
];

function Dial(): ReactElement {
  return (
    <LinearFill colors={DIAL_COLORS}>
      <Circle r={21} stroke={ANNOTATION_COLOR} strokeWidth={4} />
    </LinearFill>
  );
}

function Snowflake({ transform, color }: { transform: string; color: string }): ReactElement {
  return (
    <G transform={transform}>
      <Stroke d="M0 -7V7M-6 -3.5L6 3.5M-6 3.5L6 -3.5" color={color} width={2} />
    </G>
  );
}

export function LeaveDrawing(): ReactElement {
  return (
    <>
      <G transform="translate(-35 -40) scale(1.4)">
        <Tick />
        <SkinSection />
      </G>
      {/* "Do not touch" sign */}
      <G transform="translate(88 33)">
        <Dial />
        <LinearFill colors={SKIN_COLORS}>
          <Path
            d="M-7 2V-10a2 2 0 0 1 4 0V-2V-13a2 2 0 0 1 4 0V-2V-11a2 2 0 0 1 4 0V-1V-7a2 2 0 0 1 4 0V5Q9 14 1 14Q-4 14 -7 10L-12.5 2.5a2.2 2.2 0 0 1 3.4 -2.8Z"
            stroke="#B5794A"
            strokeWidth={1}
            strokeLinejoin="round"
          />
        </LinearFill>
        <Stroke d="M-14.5 -14.5L14.5 14.5" color={ANNOTATION_COLOR} width={3} />
      </G>
    </>
  );
}

export function FreezeDrawing(): ReactElement {
  return (
    <>
      <RadialFill color={SPRAY_COLOR} stops={MIST_STOPS}>
        <Circle cx={38} cy={72} r={34} />
      </RadialFill>
      <Path d="M72 22L20 56L56 78Z" fill={SPRAY_COLOR} fillOpacity={0.22} />
      <Stroke d="M66 26L42 42M67 29L52 46M70 31L64 50" color={SPRAY_COLOR} width={1.8} />
      <G transform="translate(-24 -18) scale(1.2)">
        <Tick />
        <SkinSection />
      </G>
      <Snowflake transform="translate(19 34)" color={SPRAY_COLOR} />
      <Snowflake transform="translate(40 20) scale(0.7)" color={SPRAY_COLOR} />
      {/* Spray can */}
      <G transform="translate(78 18) rotate(-20)">
        <Rect x={-5} y={-3} width={9} height={9} rx={2} fill="#6F8792" />
        <LinearFill colors={STEEL_COLORS}>
          <Path d="M-12 16Q-11 5 0 5Q11 5 12 16Z" />
        </LinearFill>
        <LinearFill colors={TEAL_COLORS}>
          <Rect x={-13} y={14} width={26} height={46} rx={5} />
        </LinearFill>
        <Highlight d="M-8.5 20V27" width={2.4} />
        <Snowflake transform="translate(0 39)" color="#FFF" />
      </G>
    </>
  );
}

export function WaitDrawing(): ReactElement {
  return (
    <>
      <SkinSection />
      <Tick transform="translate(72 66) rotate(100)" />
      <Stroke
        d="M53 82Q54 73 62 69M61 84Q62 79 66 77"
        color={ANNOTATION_COLOR}
        width={1.8}
        opacity={0.5}
      />
      <Snowflake transform="translate(98 36) scale(0.8)" color={SPRAY_COLOR} />
      {/* Stopwatch */}
      <G transform="translate(35 41)">
        <Stroke d="M0 -22V-27M-5 -28H5" color={ANNOTATION_COLOR} width={4} />
        <Dial />
        <Path d="M0 0V-16A16 16 0 0 1 13.9 -8Z" fill="#5FD3BF" fillOpacity={0.6} />
        <Stroke d="M0 -13V0L9 -5" color={ANNOTATION_COLOR} width={3} />
      </G>
    </>
  );
}
