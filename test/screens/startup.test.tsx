import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildScan } from '../support/factories';
import { launchApp, renderApp, restartApp } from '../support/renderApp';
import { services } from '../support/testEnvironment';
import {
  completeOnboarding,
  expectText,
  findControl,
  pressButtons,
  selectRadio,
} from '../support/userActions';

test('onboarding cannot finish until the disclaimer is ticked', async () => {
  await launchApp();

  await pressButtons('Continue', 'Continue');

  expect(await findControl('button', 'Get started')).toBeDisabled();
});

test('onboarding shows on the first launch only', async () => {
  await launchApp();
  await completeOnboarding();

  await restartApp();

  await expectText('Recent scans');
});

test('a link cannot skip onboarding', async () => {
  await launchApp('/scan/new/capture');

  await expectText('Welcome to Weltwise');
});

test.each([
  '/nowhere',
  '/scan/unknown/result',
  '/tracks/unknown',
  '/first-aid/dragon',
  '/legal/constructor',
])('%s shows the not-found screen', async (url) => {
  await renderApp({ url });

  await expectText('Not found');
});

test('temporary files from the previous run are deleted at launch', async () => {
  await renderApp();

  expect(services.fileStorage.deleteTemporaryFiles).toHaveBeenCalledWith();
});

test('a failed storage read can be retried, and loses nothing', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Database locked'));
  await renderApp({ scans: [buildScan()] });

  await pressButtons('Try again');

  await expectText('Likely flea');
});

test('a crash still offers the emergency call', async () => {
  jest.mocked(console.error).mockImplementation(() => {});
  jest.spyOn(services.fileStorage, 'getPhotoUri').mockImplementation(() => {
    throw new Error('Simulated render failure');
  });

  await renderApp({ scans: [buildScan()] });

  expect(await findControl('button', /^Call emergency number/)).toBeOnTheScreen();
});

test('launch deletes a photo that has no record, but not the photo of an unreadable record', async () => {
  services.fileStorage.photos.set('photos/orphan.jpg', '').set('photos/unreadable.jpg', '');
  await AsyncStorage.setItem('weltwise:scan:unreadable', '{');

  await renderApp({ scans: [buildScan({ id: 'readable' })] });

  expect(services.fileStorage.listPhotoPaths()).toEqual([
    'photos/unreadable.jpg',
    'photos/readable.jpg',
  ]);
});

test('the country can be changed during onboarding', async () => {
  await launchApp();
  await pressButtons('Continue', 'Continue', 'Change country');

  await selectRadio('Australia, 000');

  await expectText('Call 000 right away for');
});
