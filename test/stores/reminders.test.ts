import { syncReminders } from '@/stores/actions/syncReminders';

import { buildTickTrack } from '../support/factories';
import { seedData, services } from '../support/testEnvironment';

async function syncTrack(overrides, time = undefined) {
  if (time) jest.setSystemTime(new Date(time));
  services.notifications.permission = 'granted';
  await seedData({ tracks: [buildTickTrack(overrides)] });
  await syncReminders(services.notifications);
}

function getScheduledDates() {
  return services.notifications.scheduledReminders.map(({ date }) => date);
}

test('a new bite is scheduled for 09:00 on days 3, 7, 14 and 30', async () => {
  await syncTrack({ biteDate: '2027-06-14' });

  expect(getScheduledDates()).toEqual(
    ['06-17', '06-21', '06-28', '07-14'].map((day) => new Date(`2027-${day}T09:00:00-04:00`)),
  );
  expect(services.notifications.shownReminders).toEqual([]);
});

test.each([
  ['starts', '2027-03-09', ['2027-03-12T09:00:00-05:00', '2027-03-16T09:00:00-04:00']],
  ['ends', '2027-11-02', ['2027-11-05T09:00:00-04:00', '2027-11-09T09:00:00-05:00']],
])('reminders stay at 09:00 when daylight saving %s', async (_, biteDate, expectedTimes) => {
  await syncTrack({ biteDate }, `${biteDate}T12:00:00`);

  expect(getScheduledDates().slice(0, 2)).toEqual(expectedTimes.map((time) => new Date(time)));
});

test('a back-dated bite gives one catch-up reminder however many days were missed', async () => {
  await syncTrack({ biteDate: '2027-05-30' });

  expect(services.notifications.shownReminders).toMatchObject([{ title: 'Tick check: day 15' }]);
});

test('before 09:00 on the due day, the catch-up replaces the 09:00 reminder', async () => {
  await syncTrack({ biteDate: '2027-06-11' }, '2027-06-14T07:00:00');

  expect(services.notifications.shownReminders).toHaveLength(1);
  expect(getScheduledDates()[0]).toEqual(new Date('2027-06-18T09:00:00'));
});

test('a launch before 09:00 on the due day keeps an existing track’s reminder', async () => {
  await syncTrack(
    { biteDate: '2027-06-11', remindersStartDate: '2027-06-11' },
    '2027-06-14T07:00:00',
  );

  expect(services.notifications.shownReminders).toEqual([]);
  expect(getScheduledDates()[0]).toEqual(new Date('2027-06-14T09:00:00'));
});

test('syncing again changes nothing', async () => {
  await syncTrack({ biteDate: '2027-06-11' });
  const { scheduledReminders } = services.notifications;

  await syncReminders(services.notifications);

  expect(services.notifications.scheduledReminders).toEqual(scheduledReminders);
  expect(services.notifications.shownReminders).toHaveLength(1);
});

test('the catch-up waits until permission is granted', async () => {
  await seedData({ tracks: [buildTickTrack({ biteDate: '2027-06-11' })] });
  await syncReminders(services.notifications);
  services.notifications.permission = 'granted';

  await syncReminders(services.notifications);

  expect(services.notifications.shownReminders).toHaveLength(1);
});

test('an ended track has no reminders', async () => {
  await syncTrack({ biteDate: '2027-06-11', endDate: '2027-06-13' });

  expect([...services.notifications.shownReminders, ...getScheduledDates()]).toEqual([]);
});

test('reminder text names neither the person nor the body site', async () => {
  await syncTrack({ biteDate: '2027-06-11', personLabel: 'Maya', bodySite: 'groin' });

  const { shownReminders, scheduledReminders } = services.notifications;
  expect(JSON.stringify([shownReminders, scheduledReminders])).not.toMatch(/maya|groin/i);
});
