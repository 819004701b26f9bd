import { PHOTO_JPEG_QUALITY } from '@/domain/photo';
import type { Rectangle, Size } from '@/types/geometry';

/** A region is reduced to this size and then enlarged, which discards its detail. */
const SAMPLE_SIZE: Size = { width: 3, height: 3 };

function createContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot create a 2D context of ${width}x${height} px`);
  context.imageSmoothingQuality = 'high';
  return context;
}

export async function blurRegionsOnCanvas(imageUri: string, regions: Rectangle[]): Promise<string> {
  const image = await createImageBitmap(await (await fetch(imageUri)).blob());
  const output = createContext(image);
  const sample = createContext(SAMPLE_SIZE);

  output.drawImage(image, 0, 0);
  for (const { x, y, width, height } of regions) {
    sample.drawImage(image, x, y, width, height, 0, 0, SAMPLE_SIZE.width, SAMPLE_SIZE.height);
    output.drawImage(sample.canvas, x, y, width, height);
  }
  image.close();

  return output.canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY).replace(/^[^,]*,/, '');
}
