import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Legs } from './anatomy';
import { type GradientColors, LinearFill } from '../parts/fills';
import { TICK_SHELL_COLORS } from '../parts/gradients';
import { Highlight, Stroke } from '../parts/strokes';

const PLATE_COLORS: GradientColors = ['#5C4540', '#2C1F1F'];

export function TickDrawing(): ReactElement {
  return (
    <>
      <Legs
        d="M50 42Q39 37 35 28Q33 18 39 10M45 49Q31 47 23 40Q16 34 14 25M42 58Q28 58 20 65Q13 71 11 81M42 67Q29 73 25 85Q23 98 29 108M70 42Q81 37 85 28Q87 18 81 10M75 49Q89 47 97 40Q104 34 106 25M78 58Q92 58 100 65Q107 71 109 81M78 67Q91 73 95 85Q97 98 91 108"
        femurPath="M50 42Q39 37 35 28M45 49Q31 47 23 40M42 58Q28 58 20 65M42 67Q29 73 25 85M70 42Q81 37 85 28M75 49Q89 47 97 40M78 58Q92 58 100 65M78 67Q91 73 95 85"
        color="#43302D"
        width={3}
      />
      {/* Mouthparts */}
      <Stroke d="M60 30L60 17" color="#96603F" width={2.6} />
      <Stroke d="M56 30L54.5 19M64 30L65.5 19" color="#43302D" width={4.2} />
      <Path d="M52 28L68 28L69 38L51 38Z" fill="#43302D" />
      {/* Body */}
      <LinearFill colors={TICK_SHELL_COLORS}>
        <Path d="M60 33C75 33 86 56 86 75C86 93 74 103 60 103C46 103 34 93 34 75C34 56 45 33 60 33Z" />
      </LinearFill>
      <Stroke
        d="M41 72C40 88 49 97 60 97C71 97 80 88 79 72"
        color="#6E2510"
        width={1.4}
        opacity={0.4}
      />
      <LinearFill colors={PLATE_COLORS}>
        <Path d="M60 33C68 33 74 41 75 50C75 62 68 70 60 70C52 70 45 62 45 50C46 41 52 33 60 33Z" />
      </LinearFill>
      <Highlight d="M55 40Q50 45 50.5 53" width={2.6} />
      <Highlight d="M46 75Q46 84 51 88" width={2.6} />
    </>
  );
}
