import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { StackHeader } from '@/components/ui/Header';
import { Footnote } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import { formatPerson } from '@/content/scanText';
import { type PersonNameError, validatePersonName } from '@/domain/persons';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useSetting } from '@/hooks/useSetting';
import { registerPerson, removePerson, renamePerson } from '@/stores/actions/persons';

import { PersonNameField } from './PersonNameField';

const ERROR_MESSAGES: Record<PersonNameError, string> = {
  empty: 'Enter a name.',
  duplicate: 'That name is already in use.',
};

/** Adds a person, or edits the one at the route's `personIndex`. */
export function PersonScreen(): ReactElement {
  const goBack = useGoBack();
  const persons = useSetting('persons');
  const { personIndex } = useLocalSearchParams<{ personIndex?: string }>();
  const [currentName] = useState(persons[Number(personIndex)]);
  const [text, setText] = useState(currentName ?? '');
  const [error, setError] = useState<PersonNameError | null>(null);

  const save = useAction(async () => {
    const otherPersons = persons.filter((name) => name !== currentName);
    const nameError = validatePersonName(text, otherPersons);
    setError(nameError);
    if (nameError) return;

    await (currentName === undefined ? registerPerson(text) : renamePerson(currentName, text));
    goBack();
  });

  return (
    <Screen
      header={<StackHeader title={currentName === undefined ? 'Add a person' : 'Edit person'} />}
      footer={<Button label="Save" isBusy={save.isRunning} onPress={save.run} />}
    >
      <Card>
        <PersonNameField
          autoFocus={currentName === undefined}
          value={text}
          error={error && ERROR_MESSAGES[error]}
          onChangeText={setText}
          onSubmitEditing={() => save.run()}
        />
      </Card>
      <Footnote icon={Lock}>Names stay on this phone. A nickname is fine.</Footnote>
      {currentName !== undefined && (
        <ConfirmedAction
          title="Remove this person?"
          message={`${formatPerson(currentName)} leaves the list of people. Their scans stay in History.`}
          confirmLabel="Remove"
          onConfirm={() => removePerson(currentName).then(goBack)}
        >
          {(requestRemoval) => (
            <Button
              label="Remove person"
              icon={Trash}
              variant="secondary"
              onPress={requestRemoval}
            />
          )}
        </ConfirmedAction>
      )}
    </Screen>
  );
}
