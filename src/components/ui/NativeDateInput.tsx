import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/constants/layout';
import { getCalendarDate } from '@/domain/calendarDate';
import { useTheme } from '@/hooks/useTheme';
import type { DateInputProps } from '@/types/services';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The picker keeps the time of `value`, and no daylight-saving change moves noon to another day. */
const NOON_HOUR = 12;

export function NativeDateInput({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const pickerProps = {
    mode: 'date' as const,
    value: setHours(parseISO(value), NOON_HOUR),
    // A move to the west can put today before `minimumDate`, and the picker throws on that range.
    minimumDate: minimumDate ? min([parseISO(minimumDate), parseISO(maximumDate)]) : undefined,
    maximumDate: endOfDay(parseISO(maximumDate)),
    onValueChange: (_event: unknown, date: Date) => onChange(getCalendarDate(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.teal}
        themeVariant={colorScheme}
        style={styles.picker}
      />
    );
  }

  const formattedDate = pickerProps.value.toLocaleDateString(undefined, { dateStyle: 'medium' });
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={formattedDate}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={[styles.button, { backgroundColor: colors.inset, borderColor: colors.controlBorder }]}
    >
      <Text weight="bold">{formattedDate}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: SIZES.touchTarget },
  button: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
});
