import type { PropsWithChildren, ReactElement } from 'react';
import { Svg } from 'react-native-svg';

interface CanvasProps {
  /** Width and height in points, or '100%' to cover the parent. */
  size: number | '100%';
  viewBoxSize?: number;
}

/** The root of every drawing. Adjacent text describes a drawing, so screen readers skip it. */
export function Canvas({
  size,
  viewBoxSize = 120,
  children,
}: PropsWithChildren<CanvasProps>): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
      preserveAspectRatio="xMidYMid slice"
    >
      {children}
    </Svg>
  );
}
