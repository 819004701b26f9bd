import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Abdomen, Eye, Legs } from './anatomy';
import { type GradientColors, LinearFill } from '../parts/fills';
import { Highlight, Stroke } from '../parts/strokes';

const SHELL_COLORS: GradientColors = ['#E88546', '#AE431C'];
const PLATE_COLORS: GradientColors = ['#A64C28', '#582313'];

export function AntDrawing(): ReactElement {
  return (
    <>
      <Legs
        d="M44 58L31 69L24 85L14 89M52 60L57 75L53 88L48 93M59 61L80 77L92 90L103 93"
        femurPath="M44 58L31 69M52 60L57 75M59 61L80 77"
        color="#D09A78"
        width={2.1}
      />
      <Abdomen
        d="M78 59C80 46 97 43 107 53C114 61 115 73 112 82C98 84 77 76 78 59Z"
        colors={PLATE_COLORS}
      >
        <Stroke
          d="M97 44Q98 64 84 76M108 52Q108 70 96 82"
          color="#3E170B"
          width={1.4}
          opacity={0.45}
        />
      </Abdomen>
      <Highlight d="M85 56Q89 50 97 52" width={2.6} />
      <Legs
        d="M45 59L39 75L35 93L25 99M53 61L64 76L63 94L69 101M59 61L74 76L81 94L93 100"
        femurPath="M45 59L39 75M53 61L64 76M59 61L74 76"
        color="#7E3217"
        width={2.5}
      />
      {/* Thorax */}
      <Stroke d="M32 49L60 60L80 61" color="#9A3C19" width={4} />
      <LinearFill colors={SHELL_COLORS}>
        <Ellipse cx={69} cy={58.5} rx={3.4} ry={5.5} />
        <Ellipse cx={76} cy={59.5} rx={3.6} ry={5} />
        <Path d="M36 50C38 41 50 41 55 50C62 50 67 56 64 62C59 67 38 65 36 50Z" />
      </LinearFill>
      {/* Head */}
      <Stroke d="M25 38L32 20L17 12M20 39L16 24L5 28" color="#7E3217" width={2.2} />
      <Path d="M12 52Q6 56 7 62L15 57ZM16 57L13 65Q20 64 22 58Z" fill="#7E3217" />
      <LinearFill colors={SHELL_COLORS}>
        <Ellipse cx={23} cy={47} rx={14} ry={12} transform="rotate(-42 23 47)" />
      </LinearFill>
      <Eye cx={20} cy={46} r={3.6} />
      <Highlight d="M25 39Q30 38 32 42" width={2.2} />
    </>
  );
}
