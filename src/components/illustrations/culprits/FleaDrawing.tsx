import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Abdomen, Eye, Legs } from './anatomy';
import { type GradientColors, LinearFill } from '../parts/fills';
import { Highlight, Stroke } from '../parts/strokes';

const SHELL_COLORS: GradientColors = ['#CE8444', '#7A3A1A'];

export function FleaDrawing(): ReactElement {
  return (
    <>
      <Legs
        d="M33 60L23 74L19 85L11 88M49 68L55 84L48 95L50 102M68 70L97 80L99 95L112 101"
        femurPath="M33 60L23 74M49 68L55 84M68 70L97 80"
        color="#C69A72"
        width={2.9}
      />
      {/* Bristles */}
      <Stroke
        d="M52 26L57 19M66 23L72 16M80 26L88 21M92 33L100 30M101 45L109 44M104 58L112 60"
        color="#7A3A1A"
        width={1.4}
      />
      <Abdomen
        d="M29 46C36 27 60 19 80 25C99 31 109 50 104 66C97 79 72 80 54 73C42 69 32 63 29 46Z"
        colors={SHELL_COLORS}
      >
        <Stroke
          d="M40 28Q50 48 42 72M52 20Q64 48 54 78M66 18Q78 48 67 80M80 20Q91 50 80 80M93 28Q101 52 92 78"
          color="#5E2A11"
          width={1.5}
          opacity={0.5}
        />
      </Abdomen>
      <Highlight d="M47 34Q62 25 79 31" width={3} />
      <Legs
        d="M36 62L34 79L28 91L19 97M47 67L44 85L38 98L29 105M62 68L82 87L69 100L84 110"
        femurPath="M36 62L34 79M47 67L44 85M62 68L82 87"
        color="#63301A"
        width={3.1}
      />
      <Ellipse cx={70} cy={76} rx={16} ry={7.5} fill="#63301A" transform="rotate(44 70 76)" />
      <Highlight d="M64 67Q73 71 78 79" width={2} opacity={0.25} />
      {/* Head */}
      <Path d="M17 61L16 69L22 63Z" fill="#8A4620" />
      <LinearFill colors={SHELL_COLORS}>
        <Path d="M35 37C22 38 13 48 15 59C19 67 32 66 38 61C41 53 40 44 35 37Z" />
      </LinearFill>
      <Eye cx={24} cy={51} r={3.6} />
    </>
  );
}
