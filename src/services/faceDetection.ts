import {
  createImageFaceDetector,
  type ImageFaceDetector,
} from 'react-native-vision-camera-face-detector';

import type { Rectangle } from '@/types/geometry';

/** A fraction of the image's width. The default of 0.15 misses a person in the background. */
const MIN_FACE_SIZE_RATIO = 0.05;

/** Shared, because the library never closes a detector and each one loads the model. */
let detector: ImageFaceDetector | undefined;

/** `imageUri` must have upright pixels, because the iOS detector ignores EXIF orientation. */
export async function detectFaces(imageUri: string): Promise<Rectangle[]> {
  detector ??= createImageFaceDetector({
    performanceMode: 'accurate',
    minFaceSize: MIN_FACE_SIZE_RATIO,
  });
  return detector.detectFaces(imageUri).map((face) => face.bounds);
}
