import {
  getTrackPhase,
  REMINDER_DAYS,
  type TrackDateError,
  type TrackPhase,
} from '@/domain/tickTrack';
import { getUrgency } from '@/domain/triage';
import type { TickTrack } from '@/types/tickTrack';
import type { ReasonCode } from '@/types/triage';

import { formatDate } from './dateText';
import { joinDetails } from './text';
import { STATUS_TEXT } from './triageText';

export const REMINDER_DAYS_TEXT = `days ${REMINDER_DAYS.slice(0, -1).join(', ')} and ${REMINDER_DAYS.at(-1)}`;

const PHASE_HEADLINES: Record<TrackPhase, string> = {
  watching: 'Keep an eye **on the skin**',
  check_in_due: 'Time to **check the skin**',
  complete: 'Stay alert for **late symptoms**',
  ended: 'Tracking **has ended**',
};

export const TRACK_DATE_ERROR_MESSAGES: Record<TrackDateError, string> = {
  bite_in_future: 'The bite date can’t be in the future.',
  removal_in_future: 'The removal date can’t be in the future.',
  removal_before_bite: 'The removal date can’t be before the bite.',
};

/** An open warning takes the place of the routine headline. */
export function formatTrackHeadline(track: TickTrack, reasons: ReasonCode[], now: Date): string {
  return reasons.length > 0
    ? STATUS_TEXT[getUrgency(reasons)].title
    : PHASE_HEADLINES[getTrackPhase(track, now)];
}

export function formatTrackDates({ biteDate, removedDate }: TickTrack, now: Date): string {
  return joinDetails([
    `Bitten ${formatDate(biteDate, now)}`,
    removedDate && `removed ${formatDate(removedDate, now)}`,
  ]);
}
