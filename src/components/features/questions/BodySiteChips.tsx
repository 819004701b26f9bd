import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { BODY_SITE_LABELS } from '@/content/answerLabels';
import { type BodySite, bodySiteValues } from '@/types/api';

export interface BodySiteInputProps {
  value: BodySite | null;
  onChange: (bodySite: BodySite) => void;
}

export function BodySiteChips({ value, onChange }: BodySiteInputProps): ReactElement {
  return (
    <ChipGroup role="radiogroup" label="Place on the body">
      {bodySiteValues.map((bodySite) => (
        <Chip
          key={bodySite}
          role="radio"
          label={BODY_SITE_LABELS[bodySite]}
          isSelected={bodySite === value}
          onPress={() => onChange(bodySite)}
        />
      ))}
    </ChipGroup>
  );
}
