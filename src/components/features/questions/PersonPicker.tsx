import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { formatPerson } from '@/content/scanText';
import { useSetting } from '@/hooks/useSetting';

import { PersonNameField } from '../settings/PersonNameField';

interface PersonPickerProps {
  /** Null, a saved name, or a typed name that is registered when the form is saved. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function PersonPicker({ value, onChange }: PersonPickerProps): ReactElement {
  const options = [null, ...useSetting('persons')];
  const [isTyping, setIsTyping] = useState(!options.includes(value));

  function selectPerson(personLabel: string | null): void {
    setIsTyping(false);
    onChange(personLabel);
  }

  function startTyping(): void {
    setIsTyping(true);
    onChange('');
  }

  return (
    <>
      <ChipGroup role="radiogroup" label="Person">
        {options.map((personLabel) => (
          <Chip
            key={formatPerson(personLabel)}
            role="radio"
            label={formatPerson(personLabel)}
            isSelected={!isTyping && personLabel === value}
            onPress={() => selectPerson(personLabel)}
          />
        ))}
        <Chip
          role="radio"
          label="Add"
          accessibilityLabel="Add a person"
          actionIcon={Plus}
          isSelected={isTyping}
          onPress={() => !isTyping && startTyping()}
        />
      </ChipGroup>
      {isTyping && (
        <PersonNameField autoFocus={value === ''} value={value ?? ''} onChangeText={onChange} />
      )}
    </>
  );
}
