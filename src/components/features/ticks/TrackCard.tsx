import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/content/dateText';
import { formatPersonAndSite } from '@/content/scanText';
import { joinDetails, removeEmphasis } from '@/content/text';
import { formatTrackHeadline } from '@/content/trackText';
import { getDaysSinceBite, getTrackFraction } from '@/domain/tickTrack';
import { getUrgency } from '@/domain/triage';
import { useNow } from '@/hooks/useNow';
import { useTrackStatus } from '@/hooks/useTrackStatus';
import type { TickTrack } from '@/types/tickTrack';

import { STATUS_APPEARANCE } from '../triage/statusAppearance';

export function TrackCard({ track }: { track: TickTrack }): ReactElement {
  const router = useRouter();
  const now = useNow();
  const { reasons } = useTrackStatus(track);
  const dayCount = getDaysSinceBite(track, now);
  const label = `Tick track · day ${dayCount}`;
  const headline = removeEmphasis(formatTrackHeadline(track, reasons, now));
  const details = joinDetails([
    formatPersonAndSite(track),
    `bitten ${formatDate(track.biteDate, now)}`,
  ]);

  return (
    <TouchableCard
      accent="teal"
      onPress={() => router.navigate(`/tracks/${track.id}`)}
      style={styles.card}
    >
      <Row>
        <ProgressRing fraction={getTrackFraction(track, now)} size={50} strokeWidth={5}>
          <Text aria-hidden variant="title" allowFontScaling={false}>
            {dayCount}
          </Text>
        </ProgressRing>
        <Column gap={2} align="flex-start" isFlexible>
          <Text variant="label" color="teal">
            {label}
          </Text>
          {reasons.length > 0 ? (
            <Pill label={headline} {...STATUS_APPEARANCE[getUrgency(reasons)]} />
          ) : (
            <Text variant="title">{headline}</Text>
          )}
          <Text variant="caption" color="textTertiary">
            {details}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 12 } });
