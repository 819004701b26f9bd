import type { Rectangle, Size } from '@/types/geometry';

export const PHOTO_LONG_EDGE_PX = 1024;
export const PHOTO_JPEG_QUALITY = 0.8;

/** The detector's bounds omit the ears and hairline. The margin is a fraction of each side. */
const FACE_MARGIN_RATIO = 0.15;

/** Adds the margin to each face and clips it to the image, in whole pixels. */
export function getBlurRegions(faces: Rectangle[], imageSize: Size): Rectangle[] {
  return faces
    .map((face) => {
      const marginX = face.width * FACE_MARGIN_RATIO;
      const marginY = face.height * FACE_MARGIN_RATIO;
      const left = Math.max(0, Math.floor(face.x - marginX));
      const top = Math.max(0, Math.floor(face.y - marginY));
      const right = Math.min(imageSize.width, Math.ceil(face.x + face.width + marginX));
      const bottom = Math.min(imageSize.height, Math.ceil(face.y + face.height + marginY));
      return { x: left, y: top, width: right - left, height: bottom - top };
    })
    .filter((region) => region.width > 0 && region.height > 0);
}

export function isCenterCovered(regions: Rectangle[], imageSize: Size): boolean {
  const centerX = imageSize.width / 2;
  const centerY = imageSize.height / 2;
  return regions.some(
    ({ x, y, width, height }) =>
      x <= centerX && centerX <= x + width && y <= centerY && centerY <= y + height,
  );
}
