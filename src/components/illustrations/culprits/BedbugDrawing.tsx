import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Abdomen, Eye, Legs } from './anatomy';
import { type GradientColors, LinearFill } from '../parts/fills';
import { Highlight, Stroke } from '../parts/strokes';

const SHELL_COLORS: GradientColors = ['#DB8A52', '#96401F'];
const PLATE_COLORS: GradientColors = ['#B15A30', '#77301A'];

export function BedbugDrawing(): ReactElement {
  return (
    <>
      <Legs
        d="M48 41L32 38L24 27L18 25M42 53L24 55L15 66L9 68M40 66L24 78L21 96L15 103M72 41L88 38L96 27L102 25M78 53L96 55L105 66L111 68M80 66L96 78L99 96L105 103"
        femurPath="M48 41L32 38M42 53L24 55M40 66L24 78M72 41L88 38M78 53L96 55M80 66L96 78"
        color="#77361E"
        width={2.7}
      />
      {/* Antennae */}
      <Stroke d="M56 22L48 16L42 9L33 7M64 22L72 16L78 9L87 7" color="#77361E" width={2} />
      <Abdomen
        d="M60 42C79 42 88 55 88 72C88 92 72 108 60 109C48 108 32 92 32 72C32 55 41 42 60 42Z"
        colors={SHELL_COLORS}
      >
        <Ellipse cx={60} cy={88} rx={11} ry={20} fill="#5E2410" opacity={0.22} />
        <Stroke
          d="M30 57Q60 67 90 57M30 66Q60 77 90 66M30 75Q60 87 90 75M32 84Q60 96 88 84M38 94Q60 104 82 94"
          color="#6B2A12"
          width={1.5}
          opacity={0.5}
        />
      </Abdomen>
      <Highlight d="M43 57Q37 66 39 79" width={3} />
      {/* Thorax */}
      <LinearFill colors={PLATE_COLORS}>
        <Path d="M60 44L45 44C43 54 55 57 60 51ZM60 44L75 44C77 54 65 57 60 51Z" />
        <Path d="M42 31C46 27 51 33 60 33C69 33 74 27 78 31C81 39 74 45 60 45C46 45 39 39 42 31Z" />
      </LinearFill>
      {/* Head */}
      <Eye cx={51.5} cy={26} r={2.8} />
      <Eye cx={68.5} cy={26} r={2.8} />
      <LinearFill colors={SHELL_COLORS}>
        <Ellipse cx={60} cy={27} rx={8.5} ry={8.5} />
      </LinearFill>
    </>
  );
}
