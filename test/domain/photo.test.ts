import { getBlurRegions, isCenterCovered } from '@/domain/photo';

const IMAGE_SIZE = { width: 1000, height: 800 };

test('a blur region extends past the detected face', () => {
  const regions = getBlurRegions([{ x: 100, y: 100, width: 100, height: 200 }], IMAGE_SIZE);

  expect(regions).toEqual([{ x: 85, y: 70, width: 130, height: 260 }]);
});

test('a blur region is clipped to the image', () => {
  const regions = getBlurRegions([{ x: -20, y: 750, width: 100, height: 100 }], IMAGE_SIZE);

  expect(regions).toEqual([{ x: 0, y: 735, width: 95, height: 65 }]);
});

test.each([
  [500, true],
  [499, false],
])('a region reaching x = %d covers the center: %s', (width, expected) => {
  expect(isCenterCovered([{ x: 0, y: 0, width, height: 800 }], IMAGE_SIZE)).toBe(expected);
});
