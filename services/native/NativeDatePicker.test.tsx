import {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildPicker(onSelect = jest.fn()) {
  return (
    <NativeDatePicker
      title="Use by"
      value="2027-01-12"
      onSelect={onSelect}
      onCancel={jest.fn()}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('opens the Android dialog once, on the local date', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog.mock.calls).toMatchObject([
    [{ value: new Date(2027, 0, 12, 12) }],
  ]);
});

it('returns the local calendar date', () => {
  const onSelect = jest.fn();
  render(buildPicker(onSelect));

  openDialog.mock.lastCall?.[0].onValueChange?.(
    {} as DateTimePickerChangeEvent,
    new Date(2027, 0, 14, 23, 59),
  );

  expect(onSelect).toHaveBeenCalledWith('2027-01-14');
});
