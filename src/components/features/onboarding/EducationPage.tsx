import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { Mascot } from '@/components/illustrations/Mascot';
import { ListCard } from '@/components/ui/Card';
import { ConcentricRings } from '@/components/ui/ConcentricRings';
import { FadeIn } from '@/components/ui/FadeIn';
import { ListRow } from '@/components/ui/ListRow';
import { useHeroSize } from '@/hooks/useHeroSize';

import { PageIntroduction } from './PageIntroduction';

export function EducationPage(): ReactElement {
  const size = useHeroSize(210);
  return (
    <>
      <ConcentricRings size={size}>
        <Mascot size={size * 0.72} />
      </ConcentricRings>
      <PageIntroduction
        label="Educational only"
        title={'A guide,\n**not a diagnosis.**'}
        message="Many marks look alike. Weltwise gives no medical diagnosis or treatment."
      />
      <FadeIn index={1}>
        <ListCard>
          <ListRow
            icon={ListOrdered}
            title="Likely causes, ranked"
            detail="With how sure each match is"
          />
          <ListRow
            icon={BriefcaseMedical}
            title="First aid, even offline"
            detail="What to do and what to avoid"
          />
          <ListRow
            icon={Stethoscope}
            title="A doctor can confirm"
            detail="Seek care if it gets worse"
          />
        </ListCard>
      </FadeIn>
    </>
  );
}
