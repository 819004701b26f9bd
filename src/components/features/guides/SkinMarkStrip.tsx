import type { ReactElement } from 'react';

import { SkinMarkIllustration } from '@/components/illustrations/SkinMarkIllustration';
import { Frame } from '@/components/ui/Frame';
import { Column, Row } from '@/components/ui/Layout';
import type { SkinMark, SkinTone } from '@/types/content';

const SKIN_TONES: SkinTone[] = ['light', 'medium', 'dark'];

/** One drawing for each skin tone, side by side. */
export function SkinMarkStrip({ marks }: { marks: Record<SkinTone, SkinMark> }): ReactElement {
  return (
    <Row gap={8}>
      {SKIN_TONES.map((skinTone) => (
        <Column key={skinTone} isFlexible>
          <Frame>
            <SkinMarkIllustration mark={marks[skinTone]} skinTone={skinTone} />
          </Frame>
        </Column>
      ))}
    </Row>
  );
}
