import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { formatDayAndMonth } from '@/content/dateText';
import { SIZE_CHART_CAPTION } from '@/content/measurementText';
import { formatCentimeters } from '@/content/scanText';
import { getSizeChartLayout, hasSizeChart } from '@/domain/sizeChart';
import { useTheme } from '@/hooks/useTheme';
import type { ScanChain } from '@/types/scan';

const CHART_HEIGHT = 150;
const LABEL_PROPS = { fontSize: 12, fontFamily: FONT_FAMILIES.bold, textAnchor: 'middle' } as const;

/** Renders nothing until the chain has two measurements. */
export function SizeChartCard({ chain }: { chain: ScanChain }): ReactElement | null {
  const { colors } = useTheme();
  const width = useWindowDimensions().width - 2 * (SIZES.gutter + SIZES.cardPadding);
  if (!hasSizeChart(chain)) return null;

  const layout = getSizeChartLayout(chain, { width, height: CHART_HEIGHT });
  const { points, baselineY } = layout;
  const description = points
    .map(
      ({ scan, widthMm }) =>
        `${formatCentimeters(widthMm)} on ${formatDayAndMonth(scan.createdAt)}`,
    )
    .join(', ');

  return (
    <Card>
      <Text role="heading" variant="title">
        Size over time
      </Text>
      <View accessible role="img" aria-label={`Size chart: ${description}`}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Path d={layout.areaPath} fill={colors.tealTint} />
          <Line x2={width} y1={baselineY} y2={baselineY} stroke={colors.border} />
          <Path d={layout.linePath} fill="none" stroke={colors.teal} strokeWidth={2.5} />
          {points.map(({ scan, widthMm, x, y, hasLabel }) => (
            <G key={scan.id}>
              <Circle
                cx={x}
                cy={y}
                r={4.5}
                fill={colors.card}
                stroke={colors.teal}
                strokeWidth={2.5}
              />
              {hasLabel && (
                <>
                  <SvgText {...LABEL_PROPS} x={x} y={y - 12} fill={colors.text}>
                    {formatCentimeters(widthMm)}
                  </SvgText>
                  <SvgText {...LABEL_PROPS} x={x} y={baselineY + 19} fill={colors.textTertiary}>
                    {formatDayAndMonth(scan.createdAt)}
                  </SvgText>
                </>
              )}
            </G>
          ))}
        </Svg>
      </View>
      <Text variant="caption" color="textTertiary">
        {SIZE_CHART_CAPTION}
      </Text>
    </Card>
  );
}
