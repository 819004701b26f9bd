import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';

import { SkinMarkIllustration } from '@/components/illustrations/SkinMarkIllustration';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Frame } from '@/components/ui/Frame';
import { BulletList } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BULLSEYE_GUIDE } from '@/content/tickGuidance';
import type { SkinTone } from '@/types/content';

import { SkinToneControl } from '../guides/SkinToneControl';
import { SourceCredit } from '../guides/SourceCredit';

const RASH_FORMS = [
  { mark: 'bullseye', label: 'Bullseye ring' },
  { mark: 'lyme_patch', label: 'Even patch' },
] as const;

export function BullseyeCard(): ReactElement {
  const [skinTone, setSkinTone] = useState<SkinTone>('medium');
  const { title, description, feverAdvice, otherSigns, sources } = BULLSEYE_GUIDE;
  return (
    <Card>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Row gap={8} align="flex-start">
        {RASH_FORMS.map(({ mark, label }) => (
          <Column key={mark} gap={6} isFlexible>
            <Frame>
              <SkinMarkIllustration mark={mark} skinTone={skinTone} />
            </Frame>
            <Text variant="bodyStrong" isCentered>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      <SkinToneControl value={skinTone} onChange={setSkinTone} />
      <Text color="textSecondary">{description}</Text>
      <Text variant="bodyStrong">{feverAdvice}</Text>
      <Divider />
      <Text variant="label" color="textTertiary">
        Also see a doctor for
      </Text>
      <BulletList icon={Eye} items={otherSigns} />
      <SourceCredit sources={sources} />
    </Card>
  );
}
