import { type ComponentType, memo, type ReactElement } from 'react';

import type { TickRemovalDrawing } from '@/types/content';

import { Canvas } from './parts/Canvas';
import { FreezeDrawing, LeaveDrawing, WaitDrawing } from './tickRemoval/freezingDrawings';
import { CleanDrawing, GripDrawing, PullDrawing } from './tickRemoval/tweezerDrawings';

const DRAWINGS: Record<TickRemovalDrawing, ComponentType> = {
  grip: GripDrawing,
  pull: PullDrawing,
  clean: CleanDrawing,
  leave: LeaveDrawing,
  freeze: FreezeDrawing,
  wait: WaitDrawing,
};

interface TickRemovalIllustrationProps {
  drawing: TickRemovalDrawing;
  size: number;
}

export const TickRemovalIllustration = memo(function TickRemovalIllustration({
  drawing,
  size,
}: TickRemovalIllustrationProps): ReactElement {
  const Drawing = DRAWINGS[drawing];

  return (
    <Canvas size={size}>
      <Drawing />
    </Canvas>
  );
});
