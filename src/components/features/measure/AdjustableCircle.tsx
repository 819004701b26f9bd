import MoveDiagonal from 'lucide-react-native/icons/move-diagonal';
import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Badge } from '@/components/ui/Frame';
import { Icon } from '@/components/ui/Icon';
import { RADII, SIZES } from '@/constants/layout';
import {
  type CircleName,
  getHandleDirection,
  moveCircle,
  projectTranslation,
  resizeCircle,
} from '@/domain/measurementGeometry';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDragGesture } from '@/hooks/useDragGesture';
import type { MeasurementEditor } from '@/hooks/useMeasurementEditor';
import { useTheme } from '@/hooks/useTheme';
import type { Point, Size } from '@/types/geometry';

import { CIRCLE_APPEARANCE } from './circleAppearance';

/** The handle sits outside the circle, so that the finger does not hide the edge being fitted. */
const HANDLE_DISTANCE = 20;

interface AdjustableCircleProps {
  name: CircleName;
  editor: MeasurementEditor;
  scale: number;
  imageSize: Size;
}

export function AdjustableCircle({
  name,
  editor,
  scale,
  imageSize,
}: AdjustableCircleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, color } = CIRCLE_APPEARANCE[name];
  const circle = editor.circles[name];
  const direction = getHandleDirection(circle, imageSize);

  const selectCircle = (): void => editor.selectCircle(name);
  const moveGesture = useDragGesture(selectCircle, (change) =>
    editor.updateCircle(name, (current) => moveCircle(current, change, scale, imageSize)),
  );
  const resizeGesture = useDragGesture(selectCircle, (change) =>
    editor.updateCircle(name, (current) =>
      resizeCircle(current, projectTranslation(change, direction), scale, imageSize),
    ),
  );

  const diameter = circle.diameter * scale;
  const center = { x: circle.centerX * scale, y: circle.centerY * scale };
  const handleCenter = {
    x: center.x + direction.x * (diameter / 2 + HANDLE_DISTANCE),
    y: center.y + direction.y * (diameter / 2 + HANDLE_DISTANCE),
  };
  const targetStyle = [styles.target, editor.activeCircle === name && styles.activeTarget];

  return (
    <>
      <GestureDetector gesture={moveGesture}>
        <View
          role="img"
          aria-label={`${label} circle`}
          style={[targetStyle, getSquareStyle(center, Math.max(diameter, SIZES.touchTarget))]}
        >
          <View
            style={[styles.ring, { width: diameter, height: diameter, borderColor: colors[color] }]}
          />
        </View>
      </GestureDetector>
      <GestureDetector gesture={resizeGesture}>
        <View
          role="img"
          aria-label={`${label} resize handle`}
          style={[targetStyle, getSquareStyle(handleCenter, SIZES.touchTarget)]}
        >
          <Badge size={28} color={color}>
            <Icon
              icon={direction.x === direction.y ? MoveDiagonal2 : MoveDiagonal}
              size={15}
              color="photoBackground"
            />
          </Badge>
        </View>
      </GestureDetector>
    </>
  );
}

function getSquareStyle(center: Point, size: number): ViewStyle {
  return { left: center.x - size / 2, top: center.y - size / 2, width: size, height: size };
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center', opacity: 0.7 },
  activeTarget: { zIndex: 1, opacity: 1 },
  // The dark outline keeps a light ring visible on light skin.
  ring: { borderRadius: RADII.full, borderWidth: 2, boxShadow: `0 0 0 1px ${colors.photoLabel}` },
}));
