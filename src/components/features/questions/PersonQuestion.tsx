import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH } from '@/domain/scanDraft';
import { updateDraftAnswers } from '@/stores/draftStore';
import type { DraftAnswers } from '@/types/scanDraft';

import { PersonPicker } from './PersonPicker';

interface PersonQuestionProps {
  answers: DraftAnswers;
  /** True for a follow-up and for a tick track's photo. */
  isPersonFixed: boolean;
}

export function PersonQuestion({ answers, isPersonFixed }: PersonQuestionProps): ReactElement {
  return (
    <Section
      number={4}
      label="Optional"
      title={isPersonFixed ? 'Anything **to add?**' : 'Whose **skin is it?**'}
    >
      <Card>
        {isPersonFixed ? (
          <Text color="textSecondary">This photo is for {answers.personLabel ?? 'you'}.</Text>
        ) : (
          <PersonPicker
            value={answers.personLabel}
            onChange={(personLabel) => updateDraftAnswers({ personLabel })}
          />
        )}
        <TextField
          label="Note"
          placeholder="Where you were, what you tried"
          multiline
          scrollEnabled={false}
          maxLength={MAX_NOTE_LENGTH}
          value={answers.note}
          onChangeText={(note) => updateDraftAnswers({ note })}
        />
      </Card>
    </Section>
  );
}
