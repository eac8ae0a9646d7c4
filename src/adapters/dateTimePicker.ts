export interface DateTimePickerProps {
  /** `date` keeps the time of day of `value`; `time` keeps its date. Both use the device's time zone. */
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** The picker is modal and open while mounted: unmount it in both callbacks. */
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
