import { useWindowDimensions } from 'react-native';

const REFERENCE_HEIGHT = 844;

/** Shrinks a decorative image on short screens, faster than the screen, to keep text in view. */
export function useHeroSize(preferredSize: number): number {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(1, (height / REFERENCE_HEIGHT) ** 1.5);
  return Math.round(Math.min(preferredSize * scale, width));
}
