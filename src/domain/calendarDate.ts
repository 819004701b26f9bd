import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@/types/time';

/** The date of `instant` in the device's time zone. */
export function getCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

// parseISO reads a date without a time as local midnight. The Date constructor would use UTC.

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
