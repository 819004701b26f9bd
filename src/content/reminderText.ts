import type { Reminder } from '@/types/services';

/** The text can appear on a lock screen, so it names no person and no body site. */
export function createReminder(trackId: string, daysSinceBite: number): Reminder {
  return {
    id: `${trackId}:${daysSinceBite}`,
    trackId,
    title: `Tick check: day ${daysSinceBite}`,
    body: 'Take a moment to look at the skin and note any changes.',
  };
}
