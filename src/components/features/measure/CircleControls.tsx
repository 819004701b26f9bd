import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { CIRCLE_NAMES, moveCircle, resizeCircle } from '@/domain/measurementGeometry';
import type { MeasurementEditor } from '@/hooks/useMeasurementEditor';
import type { Circle, Size } from '@/types/geometry';

import { CIRCLE_APPEARANCE } from './circleAppearance';

const SEGMENTS = CIRCLE_NAMES.map((name, index) => ({
  value: name,
  label: `${index + 1}. ${CIRCLE_APPEARANCE[name].label}`,
}));

/** Steps are in image pixels, so the display scale passed with them is 1. */
const STEPS = [
  { label: 'smaller', icon: Minus, x: 0, y: 0, radius: -1 },
  { label: 'larger', icon: Plus, x: 0, y: 0, radius: 1 },
  { label: 'left', icon: ArrowLeft, x: -4, y: 0, radius: 0 },
  { label: 'right', icon: ArrowRight, x: 4, y: 0, radius: 0 },
  { label: 'up', icon: ArrowUp, x: 0, y: -4, radius: 0 },
  { label: 'down', icon: ArrowDown, x: 0, y: 4, radius: 0 },
];

interface CircleControlsProps {
  imageSize: Size;
  editor: MeasurementEditor;
}

export function CircleControls({ imageSize, editor }: CircleControlsProps): ReactElement {
  const { activeCircle } = editor;
  const { label, instruction } = CIRCLE_APPEARANCE[activeCircle];

  function applyStep(circle: Circle, step: (typeof STEPS)[number]): Circle {
    return resizeCircle(moveCircle(circle, step, 1, imageSize), step.radius, 1, imageSize);
  }

  return (
    <Column gap={10}>
      <SegmentedControl
        label="Circle to adjust"
        segments={SEGMENTS}
        value={activeCircle}
        onChange={editor.selectCircle}
      />
      <Row gap={0} justify="space-between">
        {STEPS.map((step) => (
          <IconButton
            key={step.label}
            icon={step.icon}
            label={`${label} circle ${step.label}`}
            surface="screen"
            onPress={() => editor.updateCircle(activeCircle, (circle) => applyStep(circle, step))}
          />
        ))}
      </Row>
      <Text color="textSecondary" isCentered>
        {instruction}
      </Text>
    </Column>
  );
}
