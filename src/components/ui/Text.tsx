import { createContext, type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import {
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

/** The largest factor by which the system's text size setting enlarges text in a subtree. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Large styles stop at this size, so that words still fit a line. */
const MAX_SCALED_FONT_SIZE = 40;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const textStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_SCALED_FONT_SIZE / textStyle.fontSize)}
      style={[
        styles.text,
        textStyle,
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%', flexShrink: 1, textAlign: 'left' },
  centered: { textAlign: 'center' },
});
