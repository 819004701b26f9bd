/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';

import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { File, Paths } from 'expo-file-system';

import { blurRegions } from '@/services/faceBlur';
import type { Rectangle } from '@/types/geometry';

const IMAGE_SIZE = { width: 1024, height: 768 };
const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
/** An eye is about a fifth of a face's width. */
const CELLS_PER_FACE = 5;
/** Out of 255, which is the checkerboard's own contrast. */
const MAX_BLURRED_CONTRAST = 16;

async function writeCheckerboard(cellSize: number) {
  const { width, height } = IMAGE_SIZE;
  const pixels = new Uint32Array(width * height).map((_value, index) => {
    const isWhite = (((index % width) / cellSize) ^ (index / width / cellSize)) & 1;
    return isWhite ? 0xffffffff : 0xff000000;
  });
  const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const image = Skia.Image.MakeImage({ ...IMAGE_SIZE, ...PIXEL_FORMAT }, data, width * 4)!;
  const file = new File(Paths.cache, 'checkerboard.png');
  await file.write(image.encodeToBase64(), { encoding: 'base64' });
  return file.uri;
}

function decodeImage(base64: string) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64))!;
}

function measureRegion(image: SkImage, { x, y, width, height }: Rectangle) {
  const channels = image.readPixels(x, y, { width, height, ...PIXEL_FORMAT })!;
  const levels = channels.filter((_value, index) => index % 4 === 0).sort();
  return { contrast: levels.at(-1)! - levels[0]!, median: levels[levels.length / 2]! };
}

test.each([
  ['a small face', { x: 80, y: 80, width: 40, height: 40 }],
  ['a medium face', { x: 400, y: 200, width: 200, height: 240 }],
  ['a face that fills the height', { x: 128, y: 0, width: 640, height: 768 }],
  ['a face in the top-left corner', { x: 0, y: 0, width: 200, height: 200 }],
  ['a face in the bottom-right corner', { x: 864, y: 608, width: 160, height: 160 }],
  ['a face cut by the edge', { x: 0, y: 200, width: 40, height: 320 }],
])('removes eye-sized detail from %s', async (_description, region) => {
  const imageUri = await writeCheckerboard(region.width / CELLS_PER_FACE);

  const image = decodeImage(await blurRegions(imageUri, [region]));

  expect(measureRegion(image, region).contrast).toBeLessThanOrEqual(MAX_BLURRED_CONTRAST);
});

describe('with two faces', () => {
  const regions = [
    { x: 0, y: 0, width: 160, height: 160 },
    { x: 192, y: 0, width: 160, height: 160 },
  ];
  let base64: string;

  beforeAll(async () => {
    base64 = await blurRegions(await writeCheckerboard(8), regions);
  });

  test.each(regions)('fills the region at x = $x with its average level', (region) => {
    const { median, contrast } = measureRegion(decodeImage(base64), region);

    expect(median).toBeCloseTo(128, -1);
    expect(contrast).toBeLessThanOrEqual(MAX_BLURRED_CONTRAST);
  });

  test('keeps the pixels between the regions sharp', () => {
    const { contrast } = measureRegion(decodeImage(base64), {
      x: 160,
      y: 64,
      width: 8,
      height: 16,
    });

    expect(contrast).toBeGreaterThan(250);
  });

  test('returns a JPEG of the same size', () => {
    expect(Buffer.from(base64, 'base64').toString('hex', 0, 3)).toBe('ffd8ff');
    expect(decodeImage(base64).getImageInfo()).toMatchObject(IMAGE_SIZE);
  });
});

test('rejects a file that is not an image', async () => {
  const file = new File(Paths.cache, 'corrupt.jpg');
  await file.write('not an image');

  await expect(blurRegions(file.uri, [])).rejects.toThrow('Cannot decode');
});
