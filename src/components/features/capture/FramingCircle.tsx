import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** Leaves room for the Close button above the circle and the tip below it. */
const VERTICAL_CLEARANCE = 100;
const MAX_WIDTH_RATIO = 0.81;
const ARC_GAP = 12;
const ARC_RATIO = 0.08;

/** Dims everything outside a circle at the center of its parent. */
export function FramingCircle(): ReactElement {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const center = { cx: width / 2, cy: height / 2 };
  const radius = Math.max(0, Math.min(center.cx * MAX_WIDTH_RATIO, center.cy - VERTICAL_CLEARANCE));
  const arcCircumference = 2 * Math.PI * (radius + ARC_GAP);
  const arcLength = arcCircumference * ARC_RATIO;
  const semicircle = `a${radius} ${radius} 0 1 0`;
  const circlePath = `M${center.cx - radius} ${center.cy}${semicircle} ${2 * radius} 0${semicircle} ${-2 * radius} 0`;

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height} fill="none">
        <Path
          d={`M0 0H${width}V${height}H0Z${circlePath}`}
          fill={colors.photoScrim}
          fillRule="evenodd"
        />
        <Circle {...center} r={radius} stroke={colors.onPhoto} strokeWidth={3} />
        {/* Four dashes, centered on the diagonals. */}
        <Circle
          {...center}
          r={radius + ARC_GAP}
          stroke={colors.photoAccent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray={[arcLength, arcCircumference / 4 - arcLength]}
          strokeDashoffset={arcCircumference / 8 + arcLength / 2}
        />
      </Svg>
    </View>
  );
}
