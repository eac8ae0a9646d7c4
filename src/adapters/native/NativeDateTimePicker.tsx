import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { PickerSheet } from '../../components/PickerSheet';
import { colors } from '../../constants/theme';
import type { DateTimePickerProps } from '../dateTimePicker';

// The library's Android component reopens its dialog on each render with new callbacks, which
// discards the user's selection. The imperative API opens it once.
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  // The control shows an out-of-range value as the nearest bound without reporting a change.
  const [selectedDate, setSelectedDate] = useState(() => {
    if (minimumDate && value < minimumDate) return minimumDate;
    return maximumDate && value > maximumDate ? maximumDate : value;
  });

  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(selectedDate)} onCancel={onCancel}>
      <DateTimePicker
        testID="ios-date-time-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.accent}
        themeVariant="light"
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </PickerSheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
