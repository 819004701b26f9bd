import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Heading } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { formatPersonAndSite } from '@/content/scanText';
import { formatTrackDates, formatTrackHeadline } from '@/content/trackText';
import {
  getDaysSinceBite,
  getMilestones,
  getTrackFraction,
  TRACK_DURATION_DAYS,
} from '@/domain/tickTrack';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { TickTrack } from '@/types/tickTrack';
import type { ReasonCode } from '@/types/triage';

import { MilestoneRow } from './MilestoneRow';

interface TrackProgressCardProps {
  track: TickTrack;
  reasons: ReasonCode[];
  now: Date;
}

export function TrackProgressCard({ track, reasons, now }: TrackProgressCardProps): ReactElement {
  const ringSize = useIsCompactLayout() ? 104 : 124;
  const dayCount = getDaysSinceBite(track, now);
  return (
    <Card accent="teal">
      <Row accessible gap={16}>
        <ProgressRing fraction={getTrackFraction(track, now)} size={ringSize} strokeWidth={11}>
          <Text variant="numericDisplay">{dayCount}</Text>
          <Text variant="label" color="textTertiary" allowFontScaling={false}>
            {dayCount <= TRACK_DURATION_DAYS ? `of ${TRACK_DURATION_DAYS}` : 'days'}
          </Text>
        </ProgressRing>
        <Column gap={4} isFlexible>
          <Text variant="label" color="teal">
            Days since bite
          </Text>
          <Heading variant="section">{formatTrackHeadline(track, reasons, now)}</Heading>
          <Text variant="caption" color="textTertiary">
            {`${formatPersonAndSite(track)}\n${formatTrackDates(track, now)}`}
          </Text>
        </Column>
      </Row>
      <Divider />
      <MilestoneRow milestones={getMilestones(track, now)} />
    </Card>
  );
}
