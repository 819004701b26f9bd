import { createReminder } from '@/content/reminderText';
import { getCalendarDate } from '@/domain/calendarDate';
import { getFutureReminderTimes, needsCatchUpReminder } from '@/domain/tickReminders';
import { getDaysSinceBite } from '@/domain/tickTrack';
import type { Notifications } from '@/types/services';

import { tickTrackStore } from '../tickTrackStore';

/** Makes the scheduled notifications match the stored tracks. Idempotent. */
export async function syncReminders(notifications: Notifications): Promise<void> {
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const tracks = isPermitted ? tickTrackStore.getItems() : [];
  const now = new Date();

  // The start date is stored before the catch-up reminder shows, so that it shows only once.
  await tickTrackStore.saveItems(
    tracks
      .filter((track) => track.remindersStartDate === null)
      .map((track) => ({ ...track, remindersStartDate: getCalendarDate(now) })),
  );
  for (const track of tracks.filter((candidate) => needsCatchUpReminder(candidate, now))) {
    await notifications.showReminder(createReminder(track.id, getDaysSinceBite(track, now)));
  }

  await notifications.replaceScheduledReminders(
    tracks.flatMap((track) =>
      getFutureReminderTimes(track, now).map(({ day, date }) => ({
        ...createReminder(track.id, day),
        date,
      })),
    ),
  );
}
