import { memo, type ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { Canvas } from './parts/Canvas';
import { type GradientColors, LinearFill } from './parts/fills';
import { TEAL_COLORS } from './parts/gradients';
import { Stroke } from './parts/strokes';

const FABRIC_COLORS: GradientColors = ['#F2C9A2', '#DDA372'];
const PERFORATIONS_PATH =
  'M22 55h0.1M22 65h0.1M32 55h0.1M32 65h0.1M88 55h0.1M88 65h0.1M98 55h0.1M98 65h0.1';

function Bandage({ colors }: { colors: GradientColors }): ReactElement {
  return (
    <LinearFill colors={colors}>
      <Rect x={8} y={42} width={104} height={36} rx={18} />
    </LinearFill>
  );
}

export const FirstAidIllustration = memo(function FirstAidIllustration({
  size,
}: {
  size: number;
}): ReactElement {
  return (
    <Canvas size={size}>
      <G transform="rotate(45 60 60)">
        <Bandage colors={TEAL_COLORS} />
      </G>
      <G transform="rotate(-45 60 60)">
        <Bandage colors={FABRIC_COLORS} />
        <Rect x={43} y={47} width={34} height={26} rx={6} fill="#FFF4E8" />
        <Stroke d={PERFORATIONS_PATH} color="#B5794A" width={3} />
      </G>
    </Canvas>
  );
});
