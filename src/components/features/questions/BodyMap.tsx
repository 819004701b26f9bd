import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BODY_MAP_PATHS, BODY_MAP_VIEW_BOX } from '@/components/illustrations/bodyMapPaths';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/services/haptics';
import type { BodySite } from '@/types/api';

import type { BodySiteInputProps } from './BodySiteChips';

const SIDES = ['front', 'back'] as const;

/** A shortcut for sighted users. `BodySiteChips` is the accessible control for the same value. */
export function BodyMap({ value, onChange }: BodySiteInputProps): ReactElement {
  const { colors } = useTheme();

  function selectSite(bodySite: BodySite): void {
    playHaptic('selection');
    onChange(bodySite);
  }

  return (
    <Row aria-hidden gap={0} justify="space-evenly">
      {SIDES.map((side) => (
        <Column key={side} gap={4} align="center">
          <Svg width={124} height={258} viewBox={BODY_MAP_VIEW_BOX}>
            {BODY_MAP_PATHS[side].map(({ bodySite, path }) => (
              <Path
                key={bodySite}
                d={path}
                fill={bodySite === value ? colors.teal : colors.bodyRegion}
                stroke={colors.card}
                strokeWidth={1.5}
                strokeLinejoin="round"
                onPress={() => selectSite(bodySite)}
              />
            ))}
          </Svg>
          <Text variant="label" color="textTertiary">
            {side}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
