import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SYMPTOM_LABELS, WHOLE_BODY_SYMPTOMS } from '@/content/answerLabels';
import { excludeItems, toggleItem } from '@/domain/collections';
import { updateDraftAnswers } from '@/stores/draftStore';
import { type Symptom, symptomValues } from '@/types/api';

const SKIN_SYMPTOMS = excludeItems(symptomValues, WHOLE_BODY_SYMPTOMS);

export function SymptomsQuestion({ symptoms }: { symptoms: Symptom[] }): ReactElement {
  return (
    <Section
      number={3}
      label="Symptoms"
      title="What do you **see or feel?**"
      description="Choose all that apply."
    >
      <Card>
        <SymptomGroup label="On the skin" options={SKIN_SYMPTOMS} symptoms={symptoms} />
        <Text variant="caption" color="textTertiary">
          On darker skin, redness can show as spreading darkness, warmth or swelling. A red streak
          is a line running from the mark toward the body.
        </Text>
        <Divider />
        <SymptomGroup label="Whole body" options={WHOLE_BODY_SYMPTOMS} symptoms={symptoms} />
      </Card>
    </Section>
  );
}

interface SymptomGroupProps {
  label: string;
  options: readonly Symptom[];
  symptoms: Symptom[];
}

function SymptomGroup({ label, options, symptoms }: SymptomGroupProps): ReactElement {
  return (
    <>
      <Text variant="label" color="textTertiary">
        {label}
      </Text>
      <ChipGroup role="group" label={label}>
        {options.map((symptom) => (
          <Chip
            key={symptom}
            role="checkbox"
            label={SYMPTOM_LABELS[symptom]}
            isSelected={symptoms.includes(symptom)}
            onPress={() => updateDraftAnswers({ symptoms: toggleItem(symptoms, symptom) })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
