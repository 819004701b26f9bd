import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { LIGHT_COLORS } from '@/constants/colors';

import { buildScanResult } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { server } from '../support/testEnvironment';
import {
  expectBanner,
  expectText,
  fillField,
  openQuestions,
  pressButtons,
  selectRadio,
  submitScan,
  toggleCheckbox,
} from '../support/userActions';

const HOME_LINK = 'Severe reaction? Get help now';

test('the call button opens the dialer with the region’s number', async () => {
  await renderApp();

  await pressButtons(HOME_LINK, /^Call emergency number, 911 · United States/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
});

test('a dialer that fails to open leaves the number as text', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No dialer'));
  await renderApp();

  await pressButtons(HOME_LINK, /^Call emergency number/);

  await expectText('The call didn’t start. You can dial 911 from any phone.');
});

test('the sheet opens on Submit while other answers are still empty', async () => {
  await renderApp();
  await openQuestions();
  await toggleCheckbox('Dizziness');

  await pressButtons('Submit');

  await expectText('Use an epinephrine injector now');
});

test('a sign that is not allergic gets no injector steps', async () => {
  await renderApp();

  await submitScan([/Possible snake/]);

  await expectText('Keep the person still');
  expect(screen.queryByText('Use an epinephrine injector now')).toBeNull();
});

test('an emergency from the service opens the sheet over a red Result', async () => {
  server.uploadReply = { body: buildScanResult({ triage: 'emergency' }) };
  await renderApp();

  await submitScan();
  await pressButtons('Dismiss');

  await expectBanner('Get emergency help now', LIGHT_COLORS.emergencySolid);
});

test('Change country returns to the sheet with the new number', async () => {
  await renderApp();
  await pressButtons(HOME_LINK, 'Change country');
  await fillField('Search', 'norway');

  await selectRadio(/^Norway/);

  await expectText('Call 113 now');
});
