const mockDetector = { detectFaces: jest.fn() };
const mockCreateDetector = jest.fn(() => mockDetector);

jest.mock('react-native-vision-camera-face-detector', () => ({
  createImageFaceDetector: mockCreateDetector,
}));

/** Reloads the module, because it caches its detector. */
function loadFaceDetection(): typeof import('@/services/faceDetection') {
  jest.resetModules();
  return jest.requireActual('@/services/faceDetection');
}

test('returns the bounds of each face in the image', async () => {
  const bounds = { x: -4, y: 20, width: 100, height: 120 };
  mockDetector.detectFaces.mockReturnValue([{ bounds, yawAngle: 3 }]);

  const faces = await loadFaceDetection().detectFaces('file:///photo.jpg');

  expect(mockDetector.detectFaces).toHaveBeenCalledWith('file:///photo.jpg');
  expect(faces).toEqual([bounds]);
});

test('shares one accurate, small-face detector between images', async () => {
  const { detectFaces } = loadFaceDetection();
  mockDetector.detectFaces.mockReturnValue([]);

  await detectFaces('file:///first.jpg');
  await detectFaces('file:///second.jpg');

  expect(mockCreateDetector.mock.calls).toEqual([
    [{ performanceMode: 'accurate', minFaceSize: 0.05 }],
  ]);
});

test('rejects when the synchronous detector throws', async () => {
  mockDetector.detectFaces.mockImplementation(() => {
    throw new Error('Failed to load image from file');
  });

  await expect(loadFaceDetection().detectFaces('file:///missing.jpg')).rejects.toThrow(
    'Failed to load',
  );
});
