import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateInput } from '@/components/ui/NativeDateInput';
import type { DateInputProps } from '@/types/services';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that reach the platform's picker. */
async function openPicker(props: Partial<DateInputProps>) {
  await render(
    <NativeDateInput
      label="Bite date"
      value="2027-03-01"
      maximumDate="2027-12-31"
      onChange={jest.fn()}
      {...props}
    />,
  );
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];

  await userEvent.press(screen.getByRole('button', { name: 'Bite date' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test.each([
  ['2027-01-01', new Date(2027, 0, 1, 12)],
  ['2027-03-14', new Date(2027, 2, 14, 12)],
  ['2027-11-07', new Date(2027, 10, 7, 12)],
])('opens %s on the same local day', async (value, expectedDate) => {
  const picker = await openPicker({ value });

  expect(picker.value).toEqual(expectedDate);
});

test.each([
  ['start', new Date(2027, 2, 14, 0, 0)],
  ['end', new Date(2027, 2, 14, 23, 59)],
])(
  'reports the local calendar date for a selection at the %s of a day',
  async (_description, date) => {
    const onChange = jest.fn();
    const picker = await openPicker({ onChange });

    picker.onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

    expect(onChange.mock.calls).toEqual([['2027-03-14']]);
  },
);

test('includes the whole of the first and last days in the range', async () => {
  const picker = await openPicker({ minimumDate: '2027-02-01', maximumDate: '2027-03-01' });

  expect(picker.minimumDate).toEqual(new Date(2027, 1, 1));
  expect(picker.maximumDate).toEqual(new Date(2027, 2, 1, 23, 59, 59, 999));
});

test('clamps a minimumDate that is after maximumDate', async () => {
  const picker = await openPicker({ minimumDate: '2027-03-02', maximumDate: '2027-03-01' });

  expect(picker.minimumDate).toEqual(new Date(2027, 2, 1));
});
