import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Abdomen, Eye, Legs, Wing } from './anatomy';
import { type GradientColors, LinearFill } from '../parts/fills';
import { Highlight, Stroke } from '../parts/strokes';

const SHELL_COLORS: GradientColors = ['#76879B', '#333F52'];

export function MosquitoDrawing(): ReactElement {
  return (
    <>
      <Legs
        d="M43 56L28 66L27 86L19 99M50 58L56 76L53 92L57 103M54 57L83 77L100 84L113 96"
        femurPath="M43 56L28 66M50 58L56 76M54 57L83 77"
        color="#93A1B1"
        width={1.6}
      />
      <Wing d="M52 42C53 26 68 9 79 9C87 13 72 35 52 42Z" />
      <Abdomen d="M57 46C72 45 96 56 109 73C90 76 66 68 55 58Z" colors={SHELL_COLORS}>
        <Stroke
          d="M70 44Q70 56 63 66M81 48Q81 60 74 70M92 54Q92 65 86 74M102 61Q102 70 97 77"
          color="#F1F5F8"
          width={3}
        />
      </Abdomen>
      <Legs
        d="M45 58L38 76L40 94L31 108M50 59L66 79L67 96L75 109M54 58L77 80L86 98L102 108"
        femurPath="M45 58L38 76M50 59L66 79M54 58L77 80"
        color="#333F52"
        width={2}
      />
      <Wing d="M54 43C66 28 96 18 105 25C106 36 76 46 54 43Z" />
      <Stroke d="M57 42Q80 31 99 27M72 36Q84 36 93 34" color="#79AEBB" width={0.8} />
      {/* Thorax */}
      <LinearFill colors={SHELL_COLORS}>
        <Path d="M36 50C36 39 45 33 54 37C62 41 63 54 56 60C48 65 36 61 36 50Z" />
      </LinearFill>
      <Highlight d="M42 45Q45 39 51 40" width={2.4} />
      {/* Head */}
      <Stroke d="M26 55L7 81" color="#333F52" width={2.2} />
      <Stroke d="M26 46Q21 36 12 34M29 45Q28 34 21 27" color="#333F52" width={1.5} />
      <LinearFill colors={SHELL_COLORS}>
        <Circle cx={30} cy={51} r={8} />
      </LinearFill>
      <Eye cx={28.5} cy={50} r={3.8} />
    </>
  );
}
