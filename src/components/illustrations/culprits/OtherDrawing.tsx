import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { type GradientColors, LinearFill } from '../parts/fills';
import { Highlight, Stroke } from '../parts/strokes';

const DISC_COLORS: GradientColors = ['#9DB4BC', '#587280'];

export function OtherDrawing(): ReactElement {
  return (
    <>
      <Circle
        cx={60}
        cy={60}
        r={47}
        fill="none"
        stroke="#7D97A2"
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="1 9.547"
      />
      <LinearFill colors={DISC_COLORS}>
        <Circle cx={60} cy={60} r={37} />
      </LinearFill>
      <Highlight d="M32 52Q35 39 46 33" width={3} />
      <Stroke d="M49 51C49 37 72 37 72 51C72 60 60 59 60 68" color="#FFF" width={7} />
      <Circle cx={60} cy={80} r={4.4} fill="#FFF" />
    </>
  );
}
