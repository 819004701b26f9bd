import { formatMarkWidth } from '@/content/scanText';
import { measureMark, parseWidthMm } from '@/domain/measurement';
import {
  getDisplayScale,
  getHandleDirection,
  getInitialCircles,
  moveCircle,
  projectTranslation,
  resizeCircle,
} from '@/domain/measurementGeometry';

const LANDSCAPE = { width: 1024, height: 768 };
const PORTRAIT = { width: 576, height: 1024 };

function buildCircle(diameter) {
  return { centerX: 300, centerY: 300, diameter };
}

describe('measurement geometry', () => {
  const LAYOUTS = [LANDSCAPE, PORTRAIT, { width: 640, height: 640 }].flatMap((imageSize) =>
    [
      { width: 288, height: 244 },
      { width: 358, height: 363 },
      { width: 812, height: 168 },
    ].map((bounds) => [imageSize, bounds]),
  );

  test.each(LAYOUTS)('a %j photo shown within %j gives the same width', (imageSize, bounds) => {
    const scale = getDisplayScale(imageSize, bounds);
    const { referenceCircle, markCircle } = getInitialCircles(imageSize);
    const dragToDiameter = (circle, diameterPx) => {
      const direction = getHandleDirection(circle, imageSize);
      const distance = ((diameterPx - circle.diameter) / 2) * scale;
      const translation = { x: direction.x * distance, y: direction.y * distance };
      return resizeCircle(circle, projectTranslation(translation, direction), scale, imageSize);
    };

    const { measurement } = measureMark({
      referenceCircle: dragToDiameter(referenceCircle, 120),
      markCircle: dragToDiameter(markCircle, 225),
      referenceWidthMm: 24,
    });

    expect(measurement.markWidthMm).toBe(45);
  });

  test.each([
    [LANDSCAPE, 0.25],
    [PORTRAIT, 300 / 1024],
  ])('a %j photo is scaled to fit whole', (imageSize, expected) => {
    expect(getDisplayScale(imageSize, { width: 256, height: 300 })).toBe(expected);
  });

  test('a drag is converted from display points to image pixels', () => {
    const circle = moveCircle(buildCircle(50), { x: 10, y: -20 }, 0.25, LANDSCAPE);

    expect(circle).toMatchObject({ centerX: 340, centerY: 220 });
  });

  test('a circle cannot be dragged off the photo', () => {
    const circle = moveCircle(buildCircle(50), { x: 9000, y: -9000 }, 1, LANDSCAPE);

    expect(circle).toMatchObject({ centerX: 1024, centerY: 0 });
  });
});

describe('measurement input', () => {
  test.each([
    { coinPx: 20, markPx: 40, widthMm: 24, expected: undefined },
    { coinPx: 19.9, markPx: 40, widthMm: 24, expected: 'reference_too_small' },
    { coinPx: 100, markPx: 40, widthMm: 0, expected: 'invalid_reference_width' },
    { coinPx: 100, markPx: 40, widthMm: null, expected: 'invalid_reference_width' },
    { coinPx: 100, markPx: 40, widthMm: 301, expected: 'invalid_reference_width' },
    { coinPx: 20, markPx: 1000, widthMm: 24, expected: 'implausible_mark_width' },
  ])(
    'a $widthMm mm coin of $coinPx px and a mark of $markPx px give the error $expected',
    ({ coinPx, markPx, widthMm, expected }) => {
      const { error } = measureMark({
        referenceCircle: buildCircle(coinPx),
        markCircle: buildCircle(markPx),
        referenceWidthMm: widthMm,
      });

      expect(error).toBe(expected);
    },
  );

  test.each([
    [' 24 ', 'mm', 24],
    ['2,5', 'cm', 25],
    ['1.125', 'in', 28.575],
  ])('%j %s is %d mm', (text, unit, expected) => {
    expect(parseWidthMm(text, unit)).toBeCloseTo(expected);
  });

  test.each([
    ['US', 'about 4.5 cm (1.8 in)'],
    ['GB', 'about 4.5 cm'],
  ])('45 mm reads in %s as %j', (regionCode, expected) => {
    expect(formatMarkWidth(45, regionCode)).toBe(expected);
  });
});
