import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '@/domain/photo';
import type { Size } from '@/types/geometry';

/**
 * Writes a temporary JPEG with upright pixels and none of the source's metadata.
 *
 * The decoder applies the EXIF orientation and the size limit, so a full-size bitmap is never
 * allocated and a smaller image keeps its size.
 */
export async function resizePhoto(sourceUri: string): Promise<{ uri: string } & Size> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: PHOTO_LONG_EDGE_PX,
    maxHeight: PHOTO_LONG_EDGE_PX,
  });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    image?.release();
    context.release();
  }
}
