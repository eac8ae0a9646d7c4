import {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '../dateTimePicker';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date(2027, 0, 14);
const SELECTED_DATE = new Date(2027, 0, 20);
const onConfirm = jest.fn();
const PROPS: DateTimePickerProps = {
  mode: 'date',
  title: 'ETA',
  value: VALUE,
  onConfirm,
  onCancel: jest.fn(),
};

function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  render(<NativeDateTimePicker {...PROPS} {...overrides} />, { wrapper: SafeAreaProvider });
}

describe('on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('confirms the date of the dialog', () => {
    renderPicker();

    getDialogOptions()?.onValueChange?.({} as DateTimePickerChangeEvent, SELECTED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('follows the 24-hour setting', () => {
    renderPicker({ mode: 'time' });

    expect(getDialogOptions()?.is24Hour).toBe(true);
  });

  test('does not reopen the dialog on a render with new callbacks', () => {
    renderPicker();

    screen.rerender(<NativeDateTimePicker {...PROPS} onCancel={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('confirms the selected date on Done', () => {
    renderPicker();

    fireEvent(screen.getByTestId('ios-date-time-picker'), 'valueChange', {}, SELECTED_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('confirms minimumDate for an earlier value', () => {
    renderPicker({ minimumDate: SELECTED_DATE });

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });
});
