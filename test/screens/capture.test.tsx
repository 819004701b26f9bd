import { screen } from '@testing-library/react-native';

import { buildPoorResult, buildScanResult } from '../support/factories';
import { fakeDevice } from '../support/fakeDevice';
import { BLURRED_PHOTO_URI } from '../support/fakeServices';
import { imagePicker, RESIZED_PHOTO_URI } from '../support/libraryMocks';
import { advanceTime, renderApp } from '../support/renderApp';
import { getOnlyScan, server, services } from '../support/testEnvironment';
import {
  expectText,
  openQuestions,
  pressButtons,
  pressControl,
  submitScan,
} from '../support/userActions';

const CORNER_FACE = { x: 0, y: 0, width: 100, height: 100 };
const CENTER_FACE = { x: 450, y: 330, width: 100, height: 100 };

async function getUploadedPhotoUri() {
  await expectText('Your result');
  return server.uploads[0].get('image').text();
}

test('a photo without a face is uploaded as its resized copy', async () => {
  await renderApp();

  await submitScan();

  expect(await getUploadedPhotoUri()).toBe(RESIZED_PHOTO_URI);
});

test('a photo with a face is uploaded as its blurred copy', async () => {
  services.detectFaces.mockResolvedValue([CORNER_FACE]);
  await renderApp();

  await submitScan();

  expect(await getUploadedPhotoUri()).toBe(BLURRED_PHOTO_URI);
});

test('the user is told that a face was blurred', async () => {
  services.detectFaces.mockResolvedValue([CORNER_FACE]);
  await renderApp();

  await openQuestions();

  await expectText('We blurred a face');
});

test('every temporary file but the blurred copy is deleted after processing', async () => {
  services.detectFaces.mockResolvedValue([CORNER_FACE]);
  await renderApp();

  await openQuestions();

  expect(services.fileStorage.deleteTemporaryFiles).toHaveBeenLastCalledWith(BLURRED_PHOTO_URI);
});

test.each(['detectFaces', 'blurRegions'])('a failure of %s stays on Capture', async (step) => {
  services.detectFaces.mockResolvedValue([CORNER_FACE]);
  services[step].mockRejectedValue(new Error(`${step} failed`));
  await renderApp();

  await openQuestions();

  await expectText('That photo couldn’t be prepared');
  expect(screen.queryByText('Submit')).toBeNull();
});

test('a face over the center asks for a closer photo', async () => {
  services.detectFaces.mockResolvedValue([CENTER_FACE]);
  await renderApp();

  await openQuestions();

  await expectText('Move closer to the mark');
  expect(screen.queryByText('Submit')).toBeNull();
});

test('a camera failure shows a message', async () => {
  fakeDevice.setState({ isCameraWorking: false });
  await renderApp();

  await pressButtons('Scan', 'Take photo');

  await expectText('The camera didn’t work');
});

test('a picker failure shows a message', async () => {
  imagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Unreadable asset'));
  await renderApp();

  await pressButtons('Scan', 'Library');

  await expectText('That photo couldn’t be opened');
});

test('the camera opens once the user agrees to the explanation', async () => {
  fakeDevice.setState({
    cameraPermission: { status: 'undetermined', granted: false, canAskAgain: true },
  });
  await renderApp();

  await pressButtons('Scan', 'Continue');

  await expectText(/fill the circle, good light, include a coin for scale \(optional\)/);
});

test('the torch and zoom controls reach the camera', async () => {
  await renderApp();

  await pressButtons('Scan', 'Zoom in');
  await pressControl('switch', 'Light');

  const { enableTorch, zoom } = screen.getByTestId('camera-view').props;
  expect(enableTorch).toBe(true);
  expect(zoom).toBeGreaterThan(0);
});

test('the camera is unmounted while Questions covers it', async () => {
  await renderApp();

  await openQuestions();

  await expectText('A few questions');
  expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull();
});

describe('after a blurry photo', () => {
  beforeEach(async () => {
    server.uploadReply = { body: buildPoorResult('blurry') };
    await renderApp();
    await submitScan(['Itch', 'Blister']);
    await expectText(/A little blurry/);
    server.uploadReply = { body: buildScanResult() };
  });

  test('Retake keeps the answers', async () => {
    await pressButtons('Retake', 'Take photo', 'Submit');

    await expectText('Your result');
    expect(getOnlyScan()).toMatchObject({ bodySite: 'arm', symptoms: ['itch', 'blister'] });
  });

  test('the new photo gets a new id, and the old one is deleted from the server', async () => {
    const rejectedId = getOnlyScan().id;

    await pressButtons('Retake', 'Take photo', 'Submit');
    await expectText('Your result');
    await advanceTime(1000);

    expect(getOnlyScan().id).not.toBe(rejectedId);
    expect(server.deleteRequestIds).toEqual([rejectedId]);
  });
});

test('a face over the center still offers emergency help', async () => {
  services.detectFaces.mockResolvedValue([CENTER_FACE]);
  await renderApp();
  await openQuestions();

  await pressButtons('Swollen face or lips? Get help now');

  await expectText('Call 911 now');
});

test('a photo that finishes processing after Close is dropped', async () => {
  const detection = Promise.withResolvers();
  services.detectFaces.mockReturnValue(detection.promise);
  await renderApp();
  await pressButtons('Scan', 'Take photo', 'Close');

  detection.resolve([]);
  await advanceTime(1000);

  expect(screen.queryByText('Submit')).toBeNull();
  expect(services.fileStorage.deleteTemporaryFiles).toHaveBeenLastCalledWith(undefined);
});

test('Keep last photo returns to Questions without a new photo', async () => {
  await renderApp();
  await openQuestions();

  await pressButtons('Retake', 'Keep last photo');

  await expectText('Your photo is ready');
  expect(services.detectFaces).toHaveBeenCalledTimes(1);
});
