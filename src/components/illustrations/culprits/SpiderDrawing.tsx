import type { ReactElement } from 'react';
import { Circle, Ellipse } from 'react-native-svg';

import { Eye, Legs } from './anatomy';
import { type GradientColors, LinearFill } from '../parts/fills';
import { Highlight, Stroke } from '../parts/strokes';

const SHELL_COLORS: GradientColors = ['#9484AE', '#4B3F68'];
const PLATE_COLORS: GradientColors = ['#74668F', '#40355A'];

export function SpiderDrawing(): ReactElement {
  return (
    <>
      <Legs
        d="M53 39L39 27L38 14L44 6M50 44L30 36L18 29L13 18M50 50L28 53L16 63L12 76M53 55L33 69L26 90L32 110M67 39L81 27L82 14L76 6M70 44L90 36L102 29L107 18M70 50L92 53L104 63L108 76M67 55L87 69L94 90L88 110"
        femurPath="M53 39L39 27M50 44L30 36M50 50L28 53M53 55L33 69M67 39L81 27M70 44L90 36M70 50L92 53M67 55L87 69"
        color="#463B60"
        width={2.9}
      />
      <Stroke d="M56 33Q52 28 55 23M64 33Q68 28 65 23" color="#463B60" width={3} />
      {/* Abdomen */}
      <LinearFill colors={SHELL_COLORS}>
        <Ellipse cx={60} cy={81} rx={21} ry={24} />
      </LinearFill>
      <Stroke
        d="M53 74L60 69L67 74M52 84L60 78L68 84M55 93L60 88.5L65 93"
        color="#F2E9D8"
        width={2.8}
      />
      <Highlight d="M49 66Q44 72 44 80" width={2.6} />
      {/* Cephalothorax */}
      <LinearFill colors={PLATE_COLORS}>
        <Ellipse cx={60} cy={45} rx={13.5} ry={15} />
      </LinearFill>
      <Circle cx={55.5} cy={39} r={3.7} fill="#F2E9D8" />
      <Eye cx={55.5} cy={38.6} r={2.5} />
      <Circle cx={64.5} cy={39} r={3.7} fill="#F2E9D8" />
      <Eye cx={64.5} cy={38.6} r={2.5} />
    </>
  );
}
