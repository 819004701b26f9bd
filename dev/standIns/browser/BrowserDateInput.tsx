import { type ReactElement, useState } from 'react';

import { RADII, SIZES } from '@/constants/layout';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import type { DateInputProps } from '@/types/services';

export function BrowserDateInput(props: DateInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  // Typing passes through incomplete and out-of-range dates, which a phone's picker never reports.
  const [invalidValue, setInvalidValue] = useState<string | null>(null);

  return (
    <input
      type="date"
      required
      aria-label={props.label}
      value={invalidValue ?? props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => {
        setInvalidValue(target.validity.valid ? null : target.value);
        if (target.validity.valid) props.onChange(target.value);
      }}
      onBlur={() => setInvalidValue(null)}
      style={{
        boxSizing: 'border-box',
        height: SIZES.touchTarget,
        paddingInline: 12,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: RADII.tile,
        backgroundColor: colors.inset,
        color: colors.text,
        colorScheme,
        fontFamily: FONT_FAMILIES.bold,
        fontSize: TEXT_STYLES.body.fontSize,
      }}
    />
  );
}
