import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { updateDraftAnswers } from '@/stores/draftStore';
import type { BodySite } from '@/types/api';

import { BodyMap } from './BodyMap';
import { BodySiteChips } from './BodySiteChips';

interface BodySiteQuestionProps {
  bodySite: BodySite | null;
  isErrorVisible: boolean;
}

export function BodySiteQuestion({
  bodySite,
  isErrorVisible,
}: BodySiteQuestionProps): ReactElement {
  const selectSite = (site: BodySite): void => updateDraftAnswers({ bodySite: site });
  return (
    <Section number={1} label="Place" title="Where is **the mark?**">
      {isErrorVisible && !bodySite && <FieldError message="Choose where the mark is." />}
      <Card>
        <BodyMap value={bodySite} onChange={selectSite} />
        <Divider />
        <BodySiteChips value={bodySite} onChange={selectSite} />
      </Card>
    </Section>
  );
}
