import { type PropsWithChildren, type ReactElement, useId } from 'react';
import {
  Defs,
  G,
  LinearGradient,
  RadialGradient,
  type RadialGradientProps,
  Stop,
} from 'react-native-svg';

// Gradient ids come from useId: a browser resolves url(#id) across the whole document, and a
// duplicate id on a hidden screen leaves the visible shape unpainted.

export type GradientColors = readonly [startColor: string, endColor: string];

export interface GradientStop {
  offset: number;
  opacity: number;
  /** Overrides the fill's `color` at this stop. */
  color?: string;
}

interface LinearFillProps {
  colors: GradientColors;
  direction?: 'diagonal' | 'vertical';
}

/** Fills each child with a linear gradient that spans that child's bounding box. */
export function LinearFill({
  colors: [startColor, endColor],
  direction = 'diagonal',
  children,
}: PropsWithChildren<LinearFillProps>): ReactElement {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1="0%"
          y1="0%"
          x2={direction === 'diagonal' ? '80%' : '0%'}
          y2="100%"
        >
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <G fill={`url(#${gradientId})`}>{children}</G>
    </>
  );
}

interface RadialFillProps extends Pick<RadialGradientProps, 'cx' | 'cy' | 'r'> {
  color: string;
  stops: readonly GradientStop[];
}

/** Fills each child with a radial gradient that spans that child's bounding box. */
export function RadialFill({
  color,
  stops,
  cx = '50%',
  cy = '50%',
  r = '50%',
  children,
}: PropsWithChildren<RadialFillProps>): ReactElement {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx={cx} cy={cy} r={r}>
          {stops.map((stop) => (
            <Stop
              key={stop.offset}
              offset={stop.offset}
              stopColor={stop.color ?? color}
              stopOpacity={stop.opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <G fill={`url(#${gradientId})`}>{children}</G>
    </>
  );
}
