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
import { getOpenSigns } from '@/domain/tickReports';
import { isCheckedToday } from '@/domain/tickTrack';
import { useAction } from '@/hooks/useAction';
import { recordCheckIn, reportSign, withdrawSign } from '@/stores/actions/tickTracks';
import type { TickSign, TickTrack } from '@/types/tickTrack';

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
          sign="tick_ring_reported"
          label="Expanding ring or growing patch"
        />
        <Divider />
        <ReportRow track={track} sign="tick_fever_reported" label="Fever" />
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
  sign: TickSign;
  label: string;
}

/** Reporting takes one tap. Withdrawing needs a confirmation, because it removes a warning. */
function ReportRow({ track, sign, label }: ReportRowProps): ReactElement {
  const addReport = useAction(() => reportSign(track, sign));
  const isReported = getOpenSigns(track).includes(sign);
  return (
    <ConfirmedAction
      title="Remove this report?"
      message="Remove it only if it was a mistake or a clinician has seen it. A fever or rash that has passed still needs a doctor."
      confirmLabel="Yes, remove it"
      onConfirm={() => withdrawSign(track, sign)}
    >
      {(requestWithdrawal) => (
        <SelectionRow
          role="checkbox"
          label={label}
          isSelected={isReported}
          onPress={isReported ? requestWithdrawal : addReport.run}
        />
      )}
    </ConfirmedAction>
  );
}
