import {
  BlendMode,
  ClipOp,
  ImageFormat,
  type SkCanvas,
  Skia,
  type SkImage,
  TileMode,
} from '@shopify/react-native-skia';
import { File } from 'expo-file-system';

import { PHOTO_JPEG_QUALITY } from '@/domain/photo';
import type { Rectangle } from '@/types/geometry';

/** Sigma is a fraction of the region's long edge, so a face of any size loses all its features. */
const BLUR_SIGMA_RATIO = 1 / 3;

function drawBlurredRegion(canvas: SkCanvas, image: SkImage, region: Rectangle): void {
  const bounds = Skia.XYWHRect(region.x, region.y, region.width, region.height);
  const sigma = Math.max(region.width, region.height) * BLUR_SIGMA_RATIO;
  const paint = Skia.Paint();
  paint.setImageFilter(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Mirror, null));
  // `Src` replaces the sharp pixels, so that none shows through a translucent part of the blur.
  paint.setBlendMode(BlendMode.Src);

  canvas.save();
  canvas.clipRect(bounds, ClipOp.Intersect, false);
  canvas.drawImageRect(image, bounds, bounds, paint);
  canvas.restore();
}

export async function blurRegions(imageUri: string, regions: Rectangle[]): Promise<string> {
  const encodedImage = Skia.Data.fromBase64(await new File(imageUri).base64());
  const image = Skia.Image.MakeImageFromEncoded(encodedImage);
  if (!image) throw new Error(`Cannot decode the image at imageUri ${imageUri}`);
  // `Make` returns a CPU surface, which needs no GPU context on the JavaScript thread.
  const surface = Skia.Surface.Make(image.width(), image.height());
  if (!surface) throw new Error(`Cannot create a surface of ${image.width()}x${image.height()} px`);

  const canvas = surface.getCanvas();
  canvas.drawImage(image, 0, 0);
  regions.forEach((region) => drawBlurredRegion(canvas, image, region));
  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, PHOTO_JPEG_QUALITY * 100);

  [snapshot, surface, image, encodedImage].forEach((resource) => resource.dispose());
  return base64;
}
