import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  opacity?: number;
}

export function Stroke({ d, color, width, opacity = 1 }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Highlight({ d, width, opacity = 0.42 }: Omit<StrokeProps, 'color'>): ReactElement {
  return <Stroke d={d} color="#FFF" width={width} opacity={opacity} />;
}
