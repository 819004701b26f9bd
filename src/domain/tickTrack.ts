import type { Scan } from '@/types/scan';
import type { TickTrack, TickTrackDetails } from '@/types/tickTrack';
import type { CalendarDate } from '@/types/time';

import { addCalendarDays, countDaysBetween, getCalendarDate } from './calendarDate';
import { compareIsoStrings } from './collections';
import { getNoticedAt } from './hours';
import { getOpenSigns } from './tickReports';

export const TRACK_DURATION_DAYS = 30;
export const REMINDER_DAYS = [3, 7, 14, TRACK_DURATION_DAYS];
const PREVENTIVE_TREATMENT_WINDOW_DAYS = 3;

export interface Milestone {
  day: number;
  date: CalendarDate;
  status: 'upcoming' | 'due' | 'checked' | 'missed';
}

export type TrackDateError = 'bite_in_future' | 'removal_in_future' | 'removal_before_bite';

export function createTickTrack(
  id: string,
  scanId: string | null,
  details: TickTrackDetails,
): TickTrack {
  return {
    id,
    scanId,
    ...details,
    reminderDays: REMINDER_DAYS,
    remindersStartDate: null,
    rashRingReported: false,
    reports: [],
    checkInDates: [],
    endDate: null,
  };
}

export function findChainTrack(tracks: TickTrack[], chainId: string): TickTrack | undefined {
  return tracks.find((track) => track.scanId === chainId);
}

export function getInitialTrackDetails(scan: Scan | undefined, now: Date): TickTrackDetails {
  return {
    personLabel: scan?.personLabel ?? null,
    bodySite: scan?.bodySite ?? null,
    biteDate: getCalendarDate(scan ? getNoticedAt(scan) : now),
    removedDate: null,
  };
}

export function applyTrackDetails(track: TickTrack, details: TickTrackDetails): TickTrack {
  const { personLabel, bodySite, biteDate, removedDate } = details;
  const remindersStartDate = biteDate === track.biteDate ? track.remindersStartDate : null;
  return { ...track, personLabel, bodySite, biteDate, removedDate, remindersStartDate };
}

export function validateTrackDates(
  { biteDate, removedDate }: TickTrackDetails,
  now: Date,
): TrackDateError | null {
  const today = getCalendarDate(now);
  if (biteDate > today) return 'bite_in_future';
  if (removedDate === null) return null;
  if (removedDate > today) return 'removal_in_future';
  return removedDate < biteDate ? 'removal_before_bite' : null;
}

export function addCheckIn(track: TickTrack, now: Date): TickTrack {
  return { ...track, checkInDates: [...new Set([...track.checkInDates, getCalendarDate(now)])] };
}

export function isCheckedToday(track: TickTrack, now: Date): boolean {
  return track.checkInDates.includes(getCalendarDate(now));
}

/** Never negative, although a move west can put today's date before `biteDate`. */
export function getDaysSinceBite(track: TickTrack, now: Date): number {
  return Math.max(0, countDaysBetween(track.biteDate, getCalendarDate(now)));
}

export function getTrackFraction(track: TickTrack, now: Date): number {
  return Math.min(1, getDaysSinceBite(track, now) / TRACK_DURATION_DAYS);
}

/** A milestone stays due from its own date until a check-in or the next milestone. */
export function getMilestones(track: TickTrack, now: Date): Milestone[] {
  const today = getCalendarDate(now);
  const findMilestoneDay = (date: CalendarDate): number | undefined =>
    track.reminderDays.findLast((day) => day <= countDaysBetween(track.biteDate, date));
  const checkedDays = track.checkInDates.map(findMilestoneDay);
  const currentDay = findMilestoneDay(today);

  return track.reminderDays.map((day) => {
    const date = addCalendarDays(track.biteDate, day);
    if (checkedDays.includes(day)) return { day, date, status: 'checked' };
    if (day === currentDay) return { day, date, status: 'due' };
    return { day, date, status: date > today ? 'upcoming' : 'missed' };
  });
}

export function isTrackActive(track: TickTrack): boolean {
  return track.endDate === null;
}

/** Ending a track stops its reminders, but does not hide a warning. */
export function needsAttention(track: TickTrack): boolean {
  return isTrackActive(track) || getOpenSigns(track).length > 0;
}

export type TrackPhase = 'watching' | 'check_in_due' | 'complete' | 'ended';

export function getTrackPhase(track: TickTrack, now: Date): TrackPhase {
  if (!isTrackActive(track)) return 'ended';
  if (getMilestones(track, now).some(({ status }) => status === 'due')) return 'check_in_due';
  return getDaysSinceBite(track, now) >= TRACK_DURATION_DAYS ? 'complete' : 'watching';
}

/** Without a removal date, the bite date is the earliest that the removal can have been. */
export function isInPreventiveTreatmentWindow(track: TickTrack, now: Date): boolean {
  const dayCount = countDaysBetween(track.removedDate ?? track.biteDate, getCalendarDate(now));
  return dayCount <= PREVENTIVE_TREATMENT_WINDOW_DAYS;
}

/** Tracks with reports first, then active ones, then by bite date, descending. */
export function sortTracks(tracks: TickTrack[]): TickTrack[] {
  return [...tracks].sort(
    (first, second) =>
      getOpenSigns(second).length - getOpenSigns(first).length ||
      Number(isTrackActive(second)) - Number(isTrackActive(first)) ||
      compareIsoStrings(second.biteDate, first.biteDate),
  );
}
