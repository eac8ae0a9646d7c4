import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';

import { SelectField, type SelectFieldProps } from '../components/SelectField';
import { useAdapters } from '../context/ServicesContext';
import { t } from '../i18n';
import { formatTime, formatWeekdayDate, toCalendarDate, type DateInput } from '../utils/dates';

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholderKey: 'common.dates.chooseDate',
    formatValue: formatWeekdayDate,
    parseValue: (value: string) => dayjs(value).toDate(),
    serializeValue: toCalendarDate,
  },
  time: {
    icon: 'time-outline',
    placeholderKey: 'common.dates.chooseTime',
    formatValue: formatTime,
    // A fixed date, because today can be a daylight-saving change that skips the time.
    parseValue: (value: string) => dayjs(`2001-01-01T${value}`).toDate(),
    serializeValue: (date: Date) => dayjs(date).format('HH:mm'),
  },
} as const;

interface DateFieldProps extends Omit<SelectFieldProps, 'onPress' | 'placeholder' | 'icon'> {
  /** The value is `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
  mode?: keyof typeof MODES;
  placeholder?: string;
  minimumDate?: DateInput | null;
  maximumDate?: DateInput | null;
  onChange: (value: string) => void;
}

export function DateField({
  mode = 'date',
  value,
  placeholder,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const { icon, placeholderKey, formatValue, parseValue, serializeValue } = MODES[mode];
  const minimum = minimumDate ? dayjs(minimumDate).startOf('day').toDate() : undefined;
  const maximum = maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined;

  function openPicker(): void {
    const date = value ? parseValue(value) : new Date();
    if (minimum && date < minimum) setPickerDate(minimum);
    else setPickerDate(maximum && date > maximum ? maximum : date);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={icon}
        placeholder={placeholder ?? t(placeholderKey)}
        value={value && formatValue(parseValue(value))}
        onPress={openPicker}
      />
      {pickerDate && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={pickerDate}
          minimumDate={minimum}
          maximumDate={maximum}
          onCancel={() => setPickerDate(null)}
          onConfirm={(date) => {
            setPickerDate(null);
            onChange(serializeValue(date));
          }}
        />
      )}
    </>
  );
}
