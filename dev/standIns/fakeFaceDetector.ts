import { Image } from 'react-native';

import type { Rectangle, Size } from '@/types/geometry';

export const FACE_SCENARIOS = ['none', 'corner', 'center', 'failure'] as const;
export type FaceScenario = (typeof FACE_SCENARIOS)[number];

/** Both are fractions of the image's width and height. */
const FACE_SIZE_RATIO = 0.3;
const FACE_OFFSET_RATIOS = { corner: 0.02, center: 0.35 };

let currentScenario: FaceScenario = 'none';

export function getFaceScenario(): FaceScenario {
  return currentScenario;
}

export function setFaceScenario(scenario: FaceScenario): void {
  currentScenario = scenario;
}

function getImageSize(imageUri: string): Promise<Size> {
  // react-native-web has only the callback form of `getSize`.
  return new Promise((resolve, reject) => {
    Image.getSize(imageUri, (width, height) => resolve({ width, height }), reject);
  });
}

export async function detectFakeFaces(imageUri: string): Promise<Rectangle[]> {
  if (currentScenario === 'none') return [];
  if (currentScenario === 'failure') {
    throw new Error('The fake face detector rejects in scenario failure');
  }

  const offsetRatio = FACE_OFFSET_RATIOS[currentScenario];
  const { width, height } = await getImageSize(imageUri);
  return [
    {
      x: width * offsetRatio,
      y: height * offsetRatio,
      width: width * FACE_SIZE_RATIO,
      height: height * FACE_SIZE_RATIO,
    },
  ];
}
