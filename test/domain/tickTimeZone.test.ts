/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { getFutureReminderTimes } from '@/domain/tickReminders';
import { getDaysSinceBite } from '@/domain/tickTrack';

import { buildTickTrack, NOW } from '../support/factories';

declare function setTimeZone(timeZone: string): void;

const track = buildTickTrack({ biteDate: '2027-06-13', remindersStartDate: '2027-06-13' });

test.each([
  ['Asia/Tokyo', '2027-06-16T09:00:00+09:00'],
  ['Pacific/Honolulu', '2027-06-16T09:00:00-10:00'],
])('after a move to %s the next reminder is at 09:00 there', (timeZone, expectedTime) => {
  setTimeZone(timeZone);

  expect(getFutureReminderTimes(track, NOW)[0]).toEqual({ day: 3, date: new Date(expectedTime) });
});

test.each([
  ['Asia/Tokyo', 2],
  ['Pacific/Honolulu', 1],
])('after a move to %s the day count follows the local calendar', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(getDaysSinceBite(track, NOW)).toBe(expected);
});
