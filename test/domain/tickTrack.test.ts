import {
  applyTrackDetails,
  getDaysSinceBite,
  getMilestones,
  getTrackPhase,
  isInPreventiveTreatmentWindow,
  sortTracks,
  validateTrackDates,
} from '@/domain/tickTrack';

import { buildFeverTrack, buildTickTrack, NOW } from '../support/factories';

test.each([
  ['2027-06-14', '2027-06-14', null],
  ['2027-06-10', null, null],
  ['2027-06-15', null, 'bite_in_future'],
  ['2027-06-10', '2027-06-15', 'removal_in_future'],
  ['2027-06-10', '2027-06-09', 'removal_before_bite'],
])('a bite on %s removed on %s has the error %s', (biteDate, removedDate, expected) => {
  expect(validateTrackDates(buildTickTrack({ biteDate, removedDate }), NOW)).toBe(expected);
});

test.each([
  ['the start of daylight saving', '2027-03-13', '2027-03-16T00:10:00-04:00', 3],
  ['the end of daylight saving', '2027-11-06', '2027-11-08T23:50:00-05:00', 2],
  ['a move west past the bite date', '2027-06-15', '2027-06-14T20:00:00-04:00', 0],
])('days since the bite are calendar days across %s', (_, biteDate, time, expected) => {
  expect(getDaysSinceBite(buildTickTrack({ biteDate }), new Date(time))).toBe(expected);
});

test.each([
  [[], ['missed', 'due', 'upcoming', 'upcoming']],
  [['2027-06-10'], ['checked', 'due', 'upcoming', 'upcoming']],
  [['2027-06-14'], ['missed', 'checked', 'upcoming', 'upcoming']],
])('on day 8, check-ins on %j give the milestones %j', (checkInDates, expected) => {
  const track = buildTickTrack({ biteDate: '2027-06-06', checkInDates });

  expect(getMilestones(track, NOW).map(({ status }) => status)).toEqual(expected);
});

test.each([
  [{ biteDate: '2027-06-12' }, 'watching'],
  [{ biteDate: '2027-06-11' }, 'check_in_due'],
  [{ biteDate: '2027-05-15', checkInDates: ['2027-06-14'] }, 'complete'],
  [{ biteDate: '2027-06-11', endDate: '2027-06-12' }, 'ended'],
])('the track %j is %s', (overrides, expected) => {
  expect(getTrackPhase(buildTickTrack(overrides), NOW)).toBe(expected);
});

test.each([
  ['2027-06-11', true],
  ['2027-06-10', false],
])('a tick removed on %s is within the treatment window: %s', (removedDate, expected) => {
  const track = buildTickTrack({ biteDate: '2027-06-09', removedDate });

  expect(isInPreventiveTreatmentWindow(track, NOW)).toBe(expected);
});

test('a recent bite with no removal date is within the treatment window', () => {
  expect(isInPreventiveTreatmentWindow(buildTickTrack({ biteDate: '2027-06-12' }), NOW)).toBe(true);
});

test('changing the bite date restarts the reminders', () => {
  const track = buildTickTrack({ remindersStartDate: '2027-06-14' });

  expect(
    applyTrackDetails(track, { ...track, biteDate: '2027-06-10' }).remindersStartDate,
  ).toBeNull();
});

test('a track with a report sorts before a newer one', () => {
  const feverTrack = buildFeverTrack({ biteDate: '2027-06-01' });

  expect(sortTracks([buildTickTrack(), feverTrack])[0]).toBe(feverTrack);
});
