import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { MAX_PERSON_NAME_LENGTH } from '@/domain/persons';

export function PersonNameField(
  props: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactElement {
  return (
    <TextField
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      maxLength={MAX_PERSON_NAME_LENGTH}
      {...props}
    />
  );
}
