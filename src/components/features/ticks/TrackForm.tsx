import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Divider } from '@/components/ui/Divider';
import { StackHeader } from '@/components/ui/Header';
import { Footnote } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { REMINDER_DAYS_TEXT } from '@/content/trackText';
import { validateTrackDates } from '@/domain/tickTrack';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import type { TickTrackDetails } from '@/types/tickTrack';

import { TrackDatesCard } from './TrackDatesCard';
import { BodySiteChips } from '../questions/BodySiteChips';
import { PersonPicker } from '../questions/PersonPicker';

interface TrackFormProps {
  title: string;
  submitLabel: string;
  initialDetails: TickTrackDetails;
  /** A track that belongs to a scan takes its person and body site from that scan. */
  hasScan: boolean;
  /** Resolves to the track's id. */
  onSave: (details: TickTrackDetails) => Promise<string>;
  onSaved: (trackId: string) => void;
}

export function TrackForm({
  title,
  submitLabel,
  initialDetails,
  hasScan,
  onSave,
  onSaved,
}: TrackFormProps): ReactElement {
  const now = useNow();
  const [details, setDetails] = useState(initialDetails);
  const [hasChanges, setHasChanges] = useState(false);
  const dateError = validateTrackDates(details, now);
  const save = useAction(async () => {
    const trackId = await onSave(details);
    setHasChanges(false);
    onSaved(trackId);
  });

  function updateDetails(changes: Partial<TickTrackDetails>): void {
    setDetails({ ...details, ...changes });
    setHasChanges(true);
  }

  const footer = (
    <>
      <Footnote icon={Bell}>{`Reminders come at 9:00 on ${REMINDER_DAYS_TEXT}.`}</Footnote>
      <Button
        label={submitLabel}
        isDisabled={dateError !== null}
        isBusy={save.isRunning}
        onPress={save.run}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={title} subtitle="Free, and no photo needed" />}
      footer={footer}
    >
      <Section number={1} label="Dates" title="When was **the bite?**">
        <TrackDatesCard details={details} error={dateError} now={now} onChange={updateDetails} />
      </Section>
      {!hasScan && (
        <Section number={2} label="Optional" title="Who, and **where?**">
          <Card>
            <PersonPicker
              value={details.personLabel}
              onChange={(personLabel) => updateDetails({ personLabel })}
            />
            <Divider />
            <BodySiteChips
              value={details.bodySite}
              onChange={(bodySite) => updateDetails({ bodySite })}
            />
          </Card>
        </Section>
      )}
      <DiscardGuard hasChanges={hasChanges} onDiscard={() => setHasChanges(false)} />
    </Screen>
  );
}
