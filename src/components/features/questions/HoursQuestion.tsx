import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { HOUR_PRESETS } from '@/content/answerLabels';
import { MAX_HOURS_SINCE_NOTICED, parseHours } from '@/domain/hours';
import { updateDraftAnswers } from '@/stores/draftStore';

const RANGE_TEXT = `0 to ${MAX_HOURS_SINCE_NOTICED}`;

interface HoursQuestionProps {
  hoursText: string;
  /** Also reports an empty field. Text that is invalid is always reported. */
  isErrorVisible: boolean;
}

export function HoursQuestion({ hoursText, isErrorVisible }: HoursQuestionProps): ReactElement {
  const hours = parseHours(hoursText);
  const hasError = hours === null && (isErrorVisible || hoursText.trim() !== '');
  return (
    <Section number={2} label="Time" title="When did you **notice it?**">
      <Card>
        <ChipGroup role="radiogroup" label="Time since noticed">
          {HOUR_PRESETS.map((preset) => (
            <Chip
              key={preset.hours}
              role="radio"
              label={preset.label}
              isSelected={preset.hours === hours}
              onPress={() => updateDraftAnswers({ hoursText: String(preset.hours) })}
            />
          ))}
        </ChipGroup>
        <TextField
          label="Hours since noticed"
          hint={RANGE_TEXT}
          isInline
          inputMode="decimal"
          returnKeyType="done"
          maxLength={8}
          value={hoursText}
          error={hasError ? `Enter a number of hours from ${RANGE_TEXT}.` : null}
          onChangeText={(text) => updateDraftAnswers({ hoursText: text })}
        />
      </Card>
    </Section>
  );
}
