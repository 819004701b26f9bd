import { ImageManipulator } from 'expo-image-manipulator';

import { resizePhoto } from '@/services/resizePhoto';

const RESIZED_PHOTO = { uri: 'file:///cache/resized.jpg', width: 768, height: 1024 };
const mockImage = { saveAsync: jest.fn(async () => RESIZED_PHOTO), release: jest.fn() };
const mockContext = { renderAsync: jest.fn(async () => mockImage), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg' },
}));

test('bounds both edges to 1024 px while decoding', async () => {
  await resizePhoto('file:///original.heic');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///original.heic', {
    maxWidth: 1024,
    maxHeight: 1024,
  });
});

test('returns a JPEG of quality 0.8 with its size', async () => {
  const photo = await resizePhoto('file:///original.heic');

  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(photo).toEqual(RESIZED_PHOTO);
});

test('releases the image and the context when saving fails', async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(resizePhoto('file:///original.heic')).rejects.toThrow('ENOSPC');

  expect(mockImage.release).toHaveBeenCalledTimes(1);
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});

test('releases the context when decoding fails', async () => {
  mockContext.renderAsync.mockRejectedValueOnce(new Error('Loading bitmap failed'));

  await expect(resizePhoto('file:///corrupt.jpg')).rejects.toThrow('Loading bitmap failed');

  expect(mockContext.release).toHaveBeenCalledTimes(1);
});
