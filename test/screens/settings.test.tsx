import { fireEvent, screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/constants/colors';
import { settingsStore } from '@/stores/settingsStore';
import { tickTrackStore } from '@/stores/tickTrackStore';

import { buildEntitlement, buildScan, buildSettings, buildTickTrack } from '../support/factories';
import { fakeDevice } from '../support/fakeDevice';
import { tracking } from '../support/libraryMocks';
import { advanceTime, renderApp } from '../support/renderApp';
import { getOnlyScan, services } from '../support/testEnvironment';
import {
  completeOnboarding,
  expectText,
  fillField,
  pressButtons,
  selectRadio,
} from '../support/userActions';

beforeEach(async () => {
  services.notifications.permission = 'granted';
  await renderApp({
    scans: [buildScan({ personLabel: 'Sam' })],
    tracks: [buildTickTrack({ personLabel: 'Sam' })],
    settings: buildSettings({ persons: ['Sam'] }),
    entitlement: buildEntitlement({ freeScansUsed: 1 }),
  });
  await pressButtons('Settings');
});

async function saveName(name: string) {
  await fillField('Name', name);
  await pressButtons('Save');
}

test('a new person is added to the list', async () => {
  await pressButtons(/^Add a person/);

  await saveName(' Maya ');

  expect(settingsStore.getValue().persons).toEqual(['Sam', 'Maya']);
});

test('a name that differs only in case and spacing is refused', async () => {
  await pressButtons(/^Add a person/);

  await saveName(' sam ');

  await expectText('That name is already in use.');
});

test('scans and tick tracks follow a rename', async () => {
  await pressButtons('Sam');

  await saveName('Samuel');

  expect([getOnlyScan().personLabel, tickTrackStore.getItems()[0].personLabel]).toEqual([
    'Samuel',
    'Samuel',
  ]);
});

test('scans survive the removal of their person', async () => {
  await pressButtons('Sam', 'Remove person', 'Remove');

  expect(settingsStore.getValue().persons).toEqual([]);
  expect(getOnlyScan().personLabel).toBe('Sam');
});

test('a region that is not cross-checked asks to confirm its number', async () => {
  await pressButtons(/^Country/);
  await fillField('Search', 'sri');

  await selectRadio('Sri Lanka, 1990');

  await expectText('Please check this number');
});

test('the emergency number can be edited', async () => {
  await pressButtons(/^Emergency number/);
  await fillField('Number to call', '1 1 2');

  await pressButtons('Save');

  expect(settingsStore.getValue().emergencyNumber).toBe('112');
});

test('an empty emergency number is refused', async () => {
  await pressButtons(/^Emergency number/);
  await fillField('Number to call', '');

  await pressButtons('Save');

  await expectText('Enter a number of 2 to 15 digits.');
  expect(settingsStore.getValue().emergencyNumber).toBe('911');
});

test('the appearance setting overrides the system theme', async () => {
  await selectRadio('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_COLORS.text,
  });
});

test('the tracking prompt does not appear until the switch is turned on', () => {
  expect(tracking.requestTrackingPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])(
  'tracking consent follows a system answer of %s',
  async (isTrackingGranted) => {
    fakeDevice.setState({ isTrackingGranted });

    await fireEvent(screen.getByLabelText('Allow tracking'), 'valueChange', true);
    await advanceTime(100);

    expect(settingsStore.getValue().trackingConsent).toBe(isTrackingGranted);
  },
);

test('Manage subscription opens the store', async () => {
  const openManagement = jest.spyOn(services.billing, 'openSubscriptionManagement');

  await pressButtons(/^Manage subscription/);

  expect(openManagement).toHaveBeenCalled();
});

test('Restore purchases reports an active plan', async () => {
  await services.billing.setScenario('annual_to_restore');

  await pressButtons('Restore purchases');

  await expectText(/^Annual · paid through/);
});

test('Delete all returns to onboarding and keeps the free-scan count', async () => {
  await pressButtons(/^Delete all data/, 'Delete everything');

  await completeOnboarding();
  await expectText('No scans yet – photograph a bite to start');
  await expectText('0 free scans');
});

test('Delete all cancels every reminder', async () => {
  await pressButtons(/^Delete all data/, 'Delete everything');

  await expectText('Welcome to Weltwise');
  expect(services.notifications.scheduledReminders).toEqual([]);
});
