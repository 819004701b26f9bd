import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { RADII, SIZES } from '@/constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

import { FieldError } from './FieldError';
import { Column } from './Layout';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string | null;
  /** Puts a short field beside its label instead of below it. */
  isInline?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isInline = false,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <Column gap={8}>
      <Column gap={6} style={isInline && styles.inlineLayout}>
        <Column isFlexible={isInline}>
          <Text variant="bodyStrong">{label}</Text>
          {hint !== undefined && (
            <Text variant="caption" color="textTertiary">
              {hint}
            </Text>
          )}
        </Column>
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.teal}
          style={[
            styles.input,
            isInline && styles.inlineInput,
            props.multiline && styles.multiline,
            Boolean(error) && styles.invalid,
          ]}
          {...props}
        />
      </Column>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: SIZES.secondaryButtonHeight,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
  },
  inlineLayout: { flexDirection: 'row', alignItems: 'center' },
  inlineInput: { width: 100, fontFamily: FONT_FAMILIES.bold, textAlign: 'center' },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
  invalid: { borderColor: colors.emergency },
}));
