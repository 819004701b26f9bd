import type { TextProps } from '@/components/ui/Text';
import { PINNED_TEXT_MAX_SCALE } from '@/constants/typography';

export const CAMERA_TEXT_PROPS: TextProps = {
  color: 'onPhoto',
  isCentered: true,
  maxFontSizeMultiplier: PINNED_TEXT_MAX_SCALE,
};
