import type { ReactElement } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import { parseEmphasis } from '@/content/text';
import { useTheme } from '@/hooks/useTheme';

import { Text, type TextProps } from './Text';

interface MarkupProps extends Omit<TextProps, 'children'> {
  children: string;
}

/** A paragraph whose `**emphasis**` is bold. */
export function RichText(props: MarkupProps): ReactElement {
  const { colors } = useTheme();
  const emphasisStyle = { fontFamily: FONT_FAMILIES.bold, color: colors.text };
  return <MarkupText color="textSecondary" emphasisStyle={emphasisStyle} {...props} />;
}

/** A heading whose `**emphasis**` takes the brand color. */
export function Heading(props: MarkupProps): ReactElement {
  const { colors } = useTheme();
  const emphasisStyle = { color: colors.brand };
  return <MarkupText role="heading" variant="heading" emphasisStyle={emphasisStyle} {...props} />;
}

function MarkupText({
  children,
  emphasisStyle,
  ...props
}: MarkupProps & { emphasisStyle: TextStyle }): ReactElement {
  return (
    <Text {...props}>
      {parseEmphasis(children).map(({ text, isEmphasized }, index) =>
        isEmphasized ? (
          <NativeText key={index} style={emphasisStyle}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
