import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { type GradientColors, LinearFill } from '../parts/fills';
import { Stroke } from '../parts/strokes';

const WING_COLORS: GradientColors = ['#FFF', '#BFE3EC'];
const FEMUR_WIDTH_RATIO = 1.6;

interface LegsProps {
  d: string;
  /** The first segment of each leg in `d`, which is drawn thicker. */
  femurPath: string;
  color: string;
  width: number;
}

export function Legs({ d, femurPath, color, width }: LegsProps): ReactElement {
  return (
    <>
      <Stroke d={d} color={color} width={width} />
      <Stroke d={femurPath} color={color} width={width * FEMUR_WIDTH_RATIO} />
    </>
  );
}

export function Eye({ cx, cy, r }: { cx: number; cy: number; r: number }): ReactElement {
  return (
    <>
      <Circle cx={cx} cy={cy} r={r} fill="#1F1A1C" />
      <Circle cx={cx - r * 0.3} cy={cy - r * 0.35} r={r * 0.36} fill="#FFF" />
    </>
  );
}

export function Wing({ d }: { d: string }): ReactElement {
  return (
    <LinearFill colors={WING_COLORS}>
      <Path d={d} fillOpacity={0.88} stroke="#79AEBB" strokeWidth={1.1} strokeLinejoin="round" />
    </LinearFill>
  );
}

/** `children` are the markings, and are clipped to the outline `d`. */
export function Abdomen({
  d,
  colors,
  children,
}: PropsWithChildren<{ d: string; colors: GradientColors }>): ReactElement {
  const clipId = useId();

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={d} />
        </ClipPath>
      </Defs>
      <LinearFill colors={colors}>
        <Path d={d} />
      </LinearFill>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
