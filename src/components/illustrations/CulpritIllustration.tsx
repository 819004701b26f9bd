import { type ComponentType, memo, type ReactElement } from 'react';

import type { CulpritCode } from '@/types/api';

import { AntDrawing } from './culprits/AntDrawing';
import { BedbugDrawing } from './culprits/BedbugDrawing';
import { BeeWaspDrawing } from './culprits/BeeWaspDrawing';
import { ChiggerDrawing } from './culprits/ChiggerDrawing';
import { ContactRashDrawing } from './culprits/ContactRashDrawing';
import { FleaDrawing } from './culprits/FleaDrawing';
import { HivesWeltDrawing } from './culprits/HivesWeltDrawing';
import { MosquitoDrawing } from './culprits/MosquitoDrawing';
import { OtherDrawing } from './culprits/OtherDrawing';
import { SpiderDrawing } from './culprits/SpiderDrawing';
import { TickDrawing } from './culprits/TickDrawing';
import { Canvas } from './parts/Canvas';

const DRAWINGS: Record<CulpritCode, ComponentType> = {
  mosquito: MosquitoDrawing,
  flea: FleaDrawing,
  bedbug: BedbugDrawing,
  tick: TickDrawing,
  spider: SpiderDrawing,
  bee_wasp: BeeWaspDrawing,
  ant: AntDrawing,
  chigger: ChiggerDrawing,
  contact_rash: ContactRashDrawing,
  hives_welt: HivesWeltDrawing,
  other: OtherDrawing,
};

interface CulpritIllustrationProps {
  culpritCode: CulpritCode;
  size: number;
}

export const CulpritIllustration = memo(function CulpritIllustration({
  culpritCode,
  size,
}: CulpritIllustrationProps): ReactElement {
  const Drawing = DRAWINGS[culpritCode];

  return (
    <Canvas size={size}>
      <Drawing />
    </Canvas>
  );
});
