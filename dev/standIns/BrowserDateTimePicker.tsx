import dayjs from 'dayjs';
import { useRef, type CSSProperties, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/adapters/dateTimePicker';
import { PickerSheet } from '../../src/components/PickerSheet';
import { colors, typography, radii, sizes, spacing } from '../../src/constants/theme';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' } as const;

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const formatBound = (bound?: Date): string | undefined =>
    mode === 'date' && bound ? dayjs(bound).format(INPUT_FORMATS.date) : undefined;
  const initialParts = {
    date: dayjs(value).format(INPUT_FORMATS.date),
    time: dayjs(value).format(INPUT_FORMATS.time),
  };

  function confirmInput(): void {
    if (!inputRef.current?.reportValidity()) return;
    const parts = { ...initialParts };
    parts[mode] = inputRef.current.value;
    onConfirm(new Date(`${parts.date}T${parts.time}`));
  }

  return (
    <PickerSheet title={title} onConfirm={confirmInput} onCancel={onCancel}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        data-testid="date-time-input"
        defaultValue={initialParts[mode]}
        min={formatBound(minimumDate)}
        max={formatBound(maximumDate)}
        style={inputStyle}
      />
    </PickerSheet>
  );
}

const inputStyle: CSSProperties = {
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
  color: colors.text,
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.control,
  paddingInline: spacing.md,
  border: `1px solid ${colors.controlBorder}`,
  borderRadius: radii.control,
};
