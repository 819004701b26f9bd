import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

import type { TickTrack } from '@/types/tickTrack';

import { getCalendarDate } from './calendarDate';
import { getMilestones, getTrackPhase, isTrackActive } from './tickTrack';

const REMINDER_HOUR = 9;

export interface ReminderTime {
  day: number;
  date: Date;
}

/** A notification dated in the past never fires, so a back-dated bite gets one immediately. */
export function needsCatchUpReminder(track: TickTrack, now: Date): boolean {
  return track.remindersStartDate === null && getTrackPhase(track, now) === 'check_in_due';
}

/** Omits a milestone on the start date itself, because the catch-up reminder covers it. */
export function getFutureReminderTimes(track: TickTrack, now: Date): ReminderTime[] {
  if (!isTrackActive(track)) return [];

  const startDate = track.remindersStartDate ?? getCalendarDate(now);
  return getMilestones(track, now)
    .filter(({ date, status }) => date > startDate && status !== 'checked')
    .map(({ day, date }) => ({ day, date: setHours(parseISO(date), REMINDER_HOUR) }))
    .filter(({ date }) => date > now);
}
