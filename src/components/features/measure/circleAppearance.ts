import type { ColorName } from '@/constants/theme';
import type { CircleName } from '@/domain/measurementGeometry';

interface CircleAppearance {
  label: string;
  instruction: string;
  color: ColorName;
}

export const CIRCLE_APPEARANCE: Record<CircleName, CircleAppearance> = {
  referenceCircle: {
    label: 'Coin',
    instruction: 'Fit the white circle to the coin’s edge.',
    color: 'onPhoto',
  },
  markCircle: {
    label: 'Mark',
    instruction: 'Fit the teal circle to the mark’s widest part.',
    color: 'photoAccent',
  },
};
