import { differenceInHours } from 'date-fns/differenceInHours';
import { subHours } from 'date-fns/subHours';

import type { Scan } from '@/types/scan';

import { parseDecimal } from './decimal';

export const MAX_HOURS_SINCE_NOTICED = 720;

/** "1,000" and "1.000" can each mean one or one thousand. */
const THOUSANDS_GROUP_PATTERN = /[.,]\d{3}/;

export function parseHours(text: string): number | null {
  const value = parseDecimal(text);
  if (value === null || THOUSANDS_GROUP_PATTERN.test(text)) return null;

  const hours = Math.round(value);
  return hours <= MAX_HOURS_SINCE_NOTICED ? hours : null;
}

export function getNoticedAt(scan: Scan): Date {
  return subHours(scan.answeredAt, scan.hoursSinceNoticed);
}

/** The scan's `hoursSinceNoticed`, advanced to `now`. */
export function getCurrentHours(scan: Scan, now: Date): number {
  return Math.min(scan.hoursSinceNoticed + getAnswerAgeHours(scan, now), MAX_HOURS_SINCE_NOTICED);
}

/** Symptoms can change within an hour, so older answers are reviewed before they are sent. */
export function hasStaleAnswers(scan: Scan, now: Date): boolean {
  return getAnswerAgeHours(scan, now) >= 1;
}

function getAnswerAgeHours(scan: Scan, now: Date): number {
  return Math.max(0, differenceInHours(now, scan.answeredAt));
}
