import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Layout';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Text } from '@/components/ui/Text';
import { TRACK_DATE_ERROR_MESSAGES } from '@/content/trackText';
import { getCalendarDate } from '@/domain/calendarDate';
import type { TrackDateError } from '@/domain/tickTrack';
import { useServices } from '@/hooks/useServices';
import type { DateInputProps } from '@/types/services';
import type { TickTrackDetails } from '@/types/tickTrack';

interface TrackDatesCardProps {
  details: TickTrackDetails;
  error: TrackDateError | null;
  now: Date;
  onChange: (changes: Partial<TickTrackDetails>) => void;
}

export function TrackDatesCard({
  details,
  error,
  now,
  onChange,
}: TrackDatesCardProps): ReactElement {
  const today = getCalendarDate(now);
  const { biteDate, removedDate } = details;
  return (
    <Card>
      <DateRow
        label="Bite date"
        value={biteDate}
        maximumDate={today}
        onChange={(date) => onChange({ biteDate: date })}
      />
      <Divider />
      <SelectionRow
        role="checkbox"
        label="The tick has been removed"
        isSelected={removedDate !== null}
        onPress={() => onChange({ removedDate: removedDate ? null : today })}
      />
      {removedDate !== null && (
        <DateRow
          label="Removal date"
          value={removedDate}
          minimumDate={biteDate}
          maximumDate={today}
          onChange={(date) => onChange({ removedDate: date })}
        />
      )}
      <FieldError message={error && TRACK_DATE_ERROR_MESSAGES[error]} />
    </Card>
  );
}

function DateRow(props: DateInputProps): ReactElement {
  const { DateInput } = useServices();
  return (
    <Row gap={8} justify="space-between" canWrap>
      <Text variant="bodyStrong">{props.label}</Text>
      <DateInput {...props} />
    </Row>
  );
}
