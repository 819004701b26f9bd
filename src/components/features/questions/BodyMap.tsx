import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { BODY_MAP_PATHS, BODY_MAP_VIEW_BOX } from '@/components/illustrations/bodyMapPaths';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BODY_MAP_SIZE, type BodySide, findNearestBodySite } from '@/domain/bodyMap';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/services/haptics';
import type { Point } from '@/types/geometry';

import type { BodySiteInputProps } from './BodySiteChips';

const MAX_TAP_DISTANCE = 10;

/** A shortcut for sighted users. `BodySiteChips` is the accessible control for the same value. */
export function BodyMap(props: BodySiteInputProps): ReactElement {
  return (
    <Row aria-hidden gap={0} justify="space-evenly">
      <BodyFigure side="front" {...props} />
      <BodyFigure side="back" {...props} />
    </Row>
  );
}

function BodyFigure({
  side,
  value,
  onChange,
}: BodySiteInputProps & { side: BodySide }): ReactElement {
  const { colors } = useTheme();

  function selectSiteAt(point: Point): void {
    playHaptic('selection');
    onChange(findNearestBodySite(side, point));
  }
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (event) => selectSiteAt(event),
  });

  return (
    <Column gap={4} align="center">
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View>
          <Svg {...BODY_MAP_SIZE} viewBox={BODY_MAP_VIEW_BOX}>
            {BODY_MAP_PATHS[side].map(({ bodySite, path }) => (
              <Path
                key={bodySite}
                d={path}
                fill={bodySite === value ? colors.teal : colors.bodyRegion}
                stroke={colors.card}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      <Text variant="label" color="textTertiary">
        {side}
      </Text>
    </Column>
  );
}
