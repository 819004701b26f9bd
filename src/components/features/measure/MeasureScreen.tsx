import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FieldError } from '@/components/ui/FieldError';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MEASUREMENT_ERROR_MESSAGES } from '@/content/measurementText';
import { formatMarkWidth } from '@/content/scanText';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGoBack } from '@/hooks/useGoBack';
import { useMeasurementEditor } from '@/hooks/useMeasurementEditor';
import type { ScanInChain } from '@/hooks/useScans';
import { useSetting } from '@/hooks/useSetting';
import { saveMeasurement } from '@/stores/actions/measurements';
import type { Measurement } from '@/types/scan';

import { CircleControls } from './CircleControls';
import { MeasureCanvas } from './MeasureCanvas';
import { ReferencePicker } from './ReferencePicker';

export function MeasureScreen({ scan }: ScanInChain): ReactElement {
  const goBack = useGoBack();
  const region = useSetting('region');
  const editor = useMeasurementEditor(scan);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const { measurement, error } = editor.outcome;
  const width = measurement && formatMarkWidth(measurement.markWidthMm, region);
  useAnnouncement(width);

  async function saveAndClose(value?: Measurement): Promise<void> {
    await saveMeasurement(scan, value);
    editor.clearHasChanges();
    goBack();
  }
  const save = useAction(saveAndClose);

  const removeButton = scan.measurement && (
    <ConfirmedAction
      title="Remove this measurement?"
      message="The photo stays. Remove a size only if it was measured wrongly."
      confirmLabel="Remove"
      onConfirm={() => saveAndClose(undefined)}
    >
      {(requestRemoval) => (
        <IconButton icon={Trash} label="Remove measurement" onPress={requestRemoval} />
      )}
    </ConfirmedAction>
  );
  const footer = (
    <>
      {width && (
        <Column align="center">
          <Text variant="section" color="teal">
            {width}
          </Text>
          <Text variant="caption" color="textTertiary">
            Scale: {editor.reference.coin?.name ?? 'your object'}
          </Text>
        </Column>
      )}
      {isErrorVisible && error && <FieldError message={MEASUREMENT_ERROR_MESSAGES[error]} />}
      <Button
        label="Save measurement"
        isBusy={save.isRunning}
        onPress={() => (measurement ? save.run(measurement) : setIsErrorVisible(true))}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Measure" subtitle="Fit both circles" trailing={removeButton} />}
      footer={footer}
    >
      <MeasureCanvas scan={scan} editor={editor} />
      <CircleControls imageSize={scan.imageSize} editor={editor} />
      <ReferencePicker editor={editor} />
      <DiscardGuard hasChanges={editor.hasChanges} onDiscard={editor.clearHasChanges} />
    </Screen>
  );
}
