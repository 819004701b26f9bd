import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Eye, Legs } from './anatomy';
import { type GradientColors, LinearFill } from '../parts/fills';
import { Highlight, Stroke } from '../parts/strokes';

const SHELL_COLORS: GradientColors = ['#FF9A62', '#DB4330'];

export function ChiggerDrawing(): ReactElement {
  return (
    <>
      <Legs
        d="M47 45L34 35L30 22L22 16M40 59L23 57L14 62L7 60M42 76L27 85L24 98L17 104M73 45L86 35L90 22L98 16M80 59L97 57L106 62L113 60M78 76L93 85L96 98L103 104"
        femurPath="M47 45L34 35M40 59L23 57M42 76L27 85M73 45L86 35M80 59L97 57M78 76L93 85"
        color="#C9502F"
        width={3.3}
      />
      {/* Bristles */}
      <Stroke
        d="M34 35L27 35M30 24L34 18M23 57L21 51M27 85L20 85M25 96L30 101M36 71L29 73M45 91L40 99M55 96L53 105M86 35L93 35M90 24L86 18M97 57L99 51M93 85L100 85M95 96L90 101M84 71L91 73M75 91L80 99M65 96L67 105"
        color="#C9502F"
        width={1.3}
      />
      {/* Mouthparts */}
      <Stroke d="M56 33L57.5 24M64 33L62.5 24" color="#C9502F" width={3.6} />
      <Ellipse cx={60} cy={34} rx={8.5} ry={8} fill="#C9502F" />
      {/* Body */}
      <LinearFill colors={SHELL_COLORS}>
        <Path d="M60 35C77 35 86 50 86 66C86 85 75 97 60 97C45 97 34 85 34 66C34 50 43 35 60 35Z" />
      </LinearFill>
      <Stroke
        d="M50 64L49 67M60 65L60 68M70 64L71 67M45 75L44 78M55 77L54.6 80M65 77L65.4 80M75 75L76 78M54 87L53.5 89M66 87L66.5 89"
        color="#FFE0C4"
        width={2}
        opacity={0.85}
      />
      <Eye cx={52} cy={48} r={2.7} />
      <Eye cx={68} cy={48} r={2.7} />
      <Highlight d="M44 50Q40 56 40 64" width={2.6} />
    </>
  );
}
