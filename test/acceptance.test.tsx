import { fireEvent, waitFor } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/constants/colors';

import {
  buildCulprits,
  buildEntitlement,
  buildScan,
  buildScanResult,
  buildTickResult,
} from './support/factories';
import { fakeDevice } from './support/fakeDevice';
import { advanceTime, launchApp, renderApp } from './support/renderApp';
import { getFreeScansUsed, getOnlyScan, server, services } from './support/testEnvironment';
import {
  completeOnboarding,
  expectBanner,
  expectNoText,
  expectText,
  fillField,
  findControl,
  openTab,
  pressButtons,
  submitScan,
  toggleCheckbox,
} from './support/userActions';

test('acceptance check 1: a new install shows the empty texts and one free scan', async () => {
  await launchApp();

  await completeOnboarding();

  await expectText('No scans yet – photograph a bite to start');
  await expectText('1 free scan');
  await openTab('History');
  await expectText('Your saved scans appear here');
});

test('acceptance check 2: an itch-only scan is ranked, green and uses the free scan', async () => {
  await launchApp();
  await completeOnboarding();

  await submitScan(['Itch']);

  await expectBanner('No warning signs reported', LIGHT_COLORS.selfCareSolid);
  for (const text of ['Flea', '62%', '2. Bedbug', '19%', '3. Mosquito', '11%'])
    await expectText(text);
  await expectText('Educational only – see a doctor to confirm');
  await pressButtons('Save');
  await expectText('0 free scans');
});

test('acceptance check 3: Submit opens the Paywall once the free scan is used', async () => {
  await renderApp({ entitlement: buildEntitlement({ freeScansUsed: 1 }) });

  await submitScan();

  expect(await findControl('button', 'Subscribe for $29.99 a year')).toBeOnTheScreen();
  expect(server.uploads).toHaveLength(0);
});

test.each([
  { state: 'online', isConnected: true, freeScansUsed: 0 },
  { state: 'in airplane mode', isConnected: false, freeScansUsed: 0 },
  { state: 'with no scans left', isConnected: true, freeScansUsed: 1 },
])(
  'acceptance check 4: difficulty breathing opens the Emergency sheet before any upload, $state',
  async ({ isConnected, freeScansUsed }) => {
    fakeDevice.setState({ isConnected });
    await renderApp({ entitlement: buildEntitlement({ freeScansUsed }) });

    await submitScan(['Difficulty breathing']);
    await advanceTime(2000);

    expect(await findControl('button', /^Call emergency number, 911/)).toBeOnTheScreen();
    expect(server.uploads).toHaveLength(0);
  },
);

test('acceptance check 5: a fever turns a self-care reply amber', async () => {
  server.uploadReply = { body: buildScanResult({ triage: 'self_care' }) };
  await renderApp();

  await submitScan(['Fever']);

  await expectText('Your result');
  await expectBanner('See a doctor today', LIGHT_COLORS.seeDoctorSoonSolid);
  expect(getOnlyScan().triage).toBe('see_doctor_soon');
});

test('acceptance check 6: a top confidence of 0.30 is unclear and amber', async () => {
  const culprits = buildCulprits({ flea: 0.3, spider: 0.25 });
  server.uploadReply = { body: buildScanResult({ culprits }) };
  await renderApp();

  await submitScan();

  await expectText('Unclear – a clinician should look at this');
  await expectBanner('See a doctor soon', LIGHT_COLORS.seeDoctorSoonSolid);
});

test('acceptance check 7: a timeout keeps the scan pending and uncounted, with Retry', async () => {
  server.uploadReply = { body: buildScanResult(), isDelayed: true };
  await renderApp();
  await submitScan();
  await waitFor(() => expect(server.uploads).toHaveLength(1));

  await advanceTime(30_000);

  expect(await findControl('button', 'Retry')).toBeOnTheScreen();
  expect(getOnlyScan().status).toBe('pending');
  expect(getFreeScansUsed()).toBe(0);
});

test('acceptance check 8: a bite 3 days ago gives a reminder, and a ring the bullseye card', async () => {
  const scan = buildScan({}, buildTickResult());
  await renderApp({ scans: [scan], url: `/scan/${scan.id}/result` });
  await pressButtons('Track a tick bite');
  await fillField('Bite date', '2027-06-11');

  await pressButtons('Start tracking');
  await waitFor(() =>
    expect(services.notifications.shownReminders).toMatchObject([{ title: 'Tick check: day 3' }]),
  );
  await expectNoText('Bullseye ring');
  await toggleCheckbox('Expanding ring or growing patch');

  await expectText('Bullseye ring');
});

test('acceptance check 9: Look-alikes shows the three-bite table offline', async () => {
  fakeDevice.setState({ isConnected: false });
  await renderApp();

  await pressButtons('Look-alikes');

  for (const column of ['Flea', 'Mosquito', 'Bedbug']) await expectText(column);
  for (const row of ['Pattern', 'Location', 'Timing', 'Itch']) await expectText(row);
});

test('acceptance check 10: a deleted scan leaves History and its file is gone', async () => {
  await renderApp({ scans: [buildScan()], url: '/history' });
  const row = await findControl('button', /^Likely flea/);

  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressButtons('Delete scan');

  await expectText('Your saved scans appear here');
  expect(services.fileStorage.photos.size).toBe(0);
});

test('acceptance check 11: Restore gives unlimited access after a reinstall', async () => {
  await services.billing.setScenario('annual_to_restore');
  await launchApp();
  await completeOnboarding();

  await pressButtons('Settings', 'Get unlimited scans', 'Restore', 'Done', 'Back');

  await expectText('Unlimited');
});

test('acceptance check 12: a denied camera offers the library and a settings link', async () => {
  fakeDevice.setState({
    cameraPermission: { status: 'denied', granted: false, canAskAgain: false },
  });
  await renderApp();

  await pressButtons('Scan', 'Open Settings', 'Choose from library');

  expect(services.openSystemSettings).toHaveBeenCalled();
  await expectText('A few questions');
});
