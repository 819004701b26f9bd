import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Divider } from '@/components/ui/Divider';
import { BulletItem } from '@/components/ui/IconText';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Text } from '@/components/ui/Text';
import { isCheckedToday } from '@/domain/tickTrack';
import { useAction } from '@/hooks/useAction';
import { recordCheckIn, setTrackReport } from '@/stores/actions/tickTracks';
import type { TickReport, TickTrack } from '@/types/tickTrack';

export function CheckInCard({ track, now }: { track: TickTrack; now: Date }): ReactElement {
  const checkIn = useAction(() => recordCheckIn(track));
  return (
    <Card>
      <View>
        <Text role="heading" variant="title">
          Anything new today?
        </Text>
        <ReportRow
          track={track}
          report="rashRingReported"
          label="Expanding ring or growing patch"
        />
        <Divider />
        <ReportRow track={track} report="feverReported" label="Fever" />
      </View>
      {isCheckedToday(track, now) ? (
        <BulletItem icon={Check}>Today’s check is recorded.</BulletItem>
      ) : (
        <Button label="Nothing new today" icon={Check} variant="secondary" onPress={checkIn.run} />
      )}
    </Card>
  );
}

interface ReportRowProps {
  track: TickTrack;
  report: TickReport;
  label: string;
}

/** Reporting takes one tap. Withdrawing needs a confirmation, because it removes a warning. */
function ReportRow({ track, report, label }: ReportRowProps): ReactElement {
  const addReport = useAction(() => setTrackReport(track, report, true));
  return (
    <ConfirmedAction
      title="Remove this report?"
      message="Remove it only if it was a mistake or a clinician has seen it. A fever or rash that has passed still needs a doctor."
      confirmLabel="Yes, remove it"
      onConfirm={() => setTrackReport(track, report, false)}
    >
      {(requestWithdrawal) => (
        <SelectionRow
          role="checkbox"
          label={label}
          isSelected={track[report]}
          onPress={track[report] ? requestWithdrawal : addReport.run}
        />
      )}
    </ConfirmedAction>
  );
}
