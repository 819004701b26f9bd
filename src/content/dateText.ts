import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

// Each `isoString` is a timestamp or a calendar date.

export function formatDayAndMonth(isoString: string): string {
  return format(parseISO(isoString), 'd MMM');
}

export function formatFullDate(isoString: string): string {
  return format(parseISO(isoString), 'd MMM yyyy');
}

export function formatDateTime(isoString: string): string {
  return format(parseISO(isoString), 'd MMM yyyy, HH:mm');
}

/** Omits the year when it is the current one. */
export function formatDate(isoString: string, now: Date): string {
  return isSameYear(parseISO(isoString), now)
    ? formatDayAndMonth(isoString)
    : formatFullDate(isoString);
}

export function formatRelativeDate(isoString: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, parseISO(isoString));
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : formatDate(isoString, now);
}

export function formatRetryAdvice(retryAt: string, now: Date): string {
  const retryDate = parseISO(retryAt);
  if (retryDate <= now) return 'You can try again now.';
  return `Try again in about ${formatDistanceStrict(retryDate, now)}.`;
}

export function formatHours(hours: number): string {
  return hours < 72 ? `${hours} h` : `${Math.round(hours / 24)} days`;
}
