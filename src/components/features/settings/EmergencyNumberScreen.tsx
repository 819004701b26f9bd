import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { findRegion, formatRegion } from '@/content/regionLookup';
import { parseEmergencyNumber } from '@/domain/region';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useSetting } from '@/hooks/useSetting';
import { settingsStore } from '@/stores/settingsStore';

export function EmergencyNumberScreen(): ReactElement {
  const goBack = useGoBack();
  const region = useSetting('region');
  const isConfirmed = useSetting('isEmergencyNumberConfirmed');
  const [text, setText] = useState(useSetting('emergencyNumber'));
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const emergencyNumber = parseEmergencyNumber(text);
  const listedNumber = findRegion(region)?.emergencyNumber;

  const save = useAction(async () => {
    setIsErrorVisible(true);
    if (emergencyNumber === null) return;

    await settingsStore.saveChanges({ emergencyNumber, isEmergencyNumberConfirmed: true });
    goBack();
  });

  return (
    <Screen
      header={<StackHeader title="Emergency number" subtitle={formatRegion(region)} />}
      footer={<Button label={isConfirmed ? 'Save' : 'Confirm number'} onPress={save.run} />}
    >
      {!isConfirmed && (
        <Notice
          icon={Info}
          title="Please check this number"
          detail="We couldn’t confirm the ambulance number here. Correct it if you know a better one."
        />
      )}
      <Card>
        <TextField
          label="Number to call"
          hint="The emergency button dials this number."
          inputMode="tel"
          maxLength={24}
          value={text}
          error={isErrorVisible && !emergencyNumber ? 'Enter a number of 2 to 15 digits.' : null}
          onChangeText={setText}
        />
      </Card>
      {listedNumber !== undefined && listedNumber !== emergencyNumber && (
        <TextButton label={`Use ${listedNumber}`} onPress={() => setText(listedNumber)} />
      )}
    </Screen>
  );
}
