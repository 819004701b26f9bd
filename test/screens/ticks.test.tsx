import { act, waitFor } from '@testing-library/react-native';

import { tickTrackStore } from '@/stores/tickTrackStore';

import {
  buildEntitlement,
  buildFeverTrack,
  buildScan,
  buildSettings,
  buildTickResult,
  buildTickTrack,
} from '../support/factories';
import { renderApp, returnToForeground } from '../support/renderApp';
import { getOnlyScan, services, simulateFullDisk } from '../support/testEnvironment';
import {
  expectText,
  fillField,
  findControl,
  pressButtons,
  selectRadio,
  toggleCheckbox,
} from '../support/userActions';

const scan = buildScan({}, buildTickResult());
const track = buildTickTrack({ scanId: scan.id, biteDate: '2027-06-11' });

function renderTrack(options = {}) {
  services.notifications.permission = 'granted';
  return renderApp({ scans: [scan], tracks: [track], url: `/tracks/${track.id}`, ...options });
}

async function expectScheduledCount(expectedCount: number) {
  await waitFor(() =>
    expect(services.notifications.scheduledReminders).toHaveLength(expectedCount),
  );
}

test('a track starts with no photo and no scans left, and asks for permission then', async () => {
  await renderApp({ entitlement: buildEntitlement({ freeScansUsed: 1 }), url: '/ticks' });
  expect(services.notifications.permission).toBe('undetermined');

  await pressButtons('Track a tick bite', 'Start tracking');

  await expectScheduledCount(4);
  expect(tickTrackStore.getItems()).toMatchObject([{ scanId: null, biteDate: '2027-06-14' }]);
});

test('a future bite date is explained and cannot be saved', async () => {
  await renderApp({ url: '/tracks/new' });

  await fillField('Bite date', '2027-06-15');

  await expectText('The bite date can’t be in the future.');
  expect(await findControl('button', 'Start tracking')).toBeDisabled();
});

test('editing the bite date moves the reminders', async () => {
  await renderTrack();
  await pressButtons('Edit dates');
  await fillField('Bite date', '2027-06-01');

  await pressButtons('Save changes');

  await expectScheduledCount(2);
});

test('a reported fever raises the scan too', async () => {
  await renderTrack();

  await toggleCheckbox('Fever');

  await expectText('See a doctor today');
  expect(getOnlyScan().triage).toBe('see_doctor_soon');
});

test('withdrawing a report asks first', async () => {
  await renderTrack({ tracks: [buildFeverTrack(track)] });

  await toggleCheckbox('Fever');

  await expectText('Remove this report?');
  expect(tickTrackStore.getItem(track.id).reports).toHaveLength(1);
});

test('a check-in clears the due milestone', async () => {
  await renderTrack();

  await pressButtons('Nothing new today');

  await expectText('Keep an eye on the skin');
});

test('ending a track cancels its reminders', async () => {
  await renderTrack();
  await expectScheduledCount(3);

  await pressButtons('End track', 'Yes, end it');

  await expectScheduledCount(0);
});

test('deleting the scan warns about the track and cancels its reminders', async () => {
  await renderTrack({ url: `/scan/${scan.id}` });
  await expectScheduledCount(3);
  await pressButtons('Delete');
  await expectText(/Its tick track and reminders are removed too/);

  await pressButtons('Delete scan');

  await expectScheduledCount(0);
});

test('tapping a reminder opens its track', async () => {
  await renderTrack({ url: '/' });

  await act(() => services.notifications.tapReminder(services.notifications.shownReminders[0]));

  await expectText('Days since bite');
});

test('a reminder that launches the app opens its track', async () => {
  services.notifications.launchTrackId = track.id;

  await renderTrack({ url: '/' });

  await expectText('Days since bite');
});

test('with notifications denied, the due check-in shows with a settings link', async () => {
  services.notifications.permission = 'denied';
  await renderApp({ tracks: [track] });

  await pressButtons(/Time to check the skin/, 'Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('the day count advances when the app returns to the foreground', async () => {
  await renderTrack({ url: '/' });

  await returnToForeground('2027-06-18T08:00:00');

  await expectText('Tick track · day 7');
});

test.each([
  ['US', 'Ask a clinician today'],
  ['GB', 'If in doubt, ask a clinician'],
])('a recent removal in %s advises: %s', async (region, expectedTitle) => {
  await renderTrack({
    tracks: [{ ...track, removedDate: '2027-06-13' }],
    settings: buildSettings({ region }),
  });

  await expectText(expectedTitle);
});

test('a fever that returns after a clinician’s review can be reported again', async () => {
  await renderTrack();
  await toggleCheckbox('Fever');
  await pressButtons('Photos', 'Mark as seen by a clinician', 'Yes, it was seen', 'Back');
  await expectText('Keep an eye on the skin');

  await toggleCheckbox('Fever');

  await expectText('See a doctor today');
  expect(getOnlyScan().reviewedReasons).toEqual([]);
});

test('a report shows on the scan with the date on which it was made', async () => {
  await renderTrack();
  await returnToForeground('2027-06-23T08:00:00');

  await toggleCheckbox('Fever');
  await pressButtons('Photos');

  await expectText('Reported 23 Jun');
});

describe('with a fever on a track that has no photo', () => {
  const feverTrack = buildFeverTrack({ bodySite: 'leg' });

  test('a photo added to the track keeps the warning', async () => {
    await renderApp({ tracks: [feverTrack], url: '/ticks' });

    await pressButtons('Add photo', 'Take photo');
    await selectRadio('6 hours');
    await pressButtons('Submit');

    await expectText('Your result');
    expect(getOnlyScan().triageReasons).toEqual(['tick_fever_reported']);
  });

  test('a green result for the same person names the warning', async () => {
    await renderApp({ scans: [scan], tracks: [feverTrack], url: `/scan/${scan.id}/result` });

    await expectText('A tick warning is still open');
  });

  test('Home keeps the warning after the track has ended', async () => {
    await renderApp({ tracks: [{ ...feverTrack, endDate: '2027-06-14' }] });

    await expectText('See a doctor today');
  });
});

test('after a failed save, leaving the track form still asks first', async () => {
  await renderTrack();
  await pressButtons('Edit dates');
  await fillField('Bite date', '2027-06-01');
  simulateFullDisk();

  await pressButtons('Save changes', 'Back');

  await expectText('Discard your changes?');
});
