import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { DateField } from '../../../containers/DateField';
import { t } from '../../../i18n';
import { toCalendarDate } from '../../../utils/dates';
import type { DateRange } from './listFilters';

function getPresets(): ({ label: string } & DateRange)[] {
  const today = dayjs();
  const lastYear = today.subtract(1, 'year');
  const presets = [
    ['last30Days', today.subtract(30, 'day'), today],
    ['last3Months', today.subtract(3, 'month'), today],
    ['thisYear', today.startOf('year'), today.endOf('year')],
    ['lastYear', lastYear.startOf('year'), lastYear.endOf('year')],
  ] as const;
  return presets.map(([name, from, to]) => ({
    label: t(`orders.dateRange.presets.${name}`),
    from: toCalendarDate(from.toDate()),
    to: toCalendarDate(to.toDate()),
  }));
}

interface DateRangeSheetProps {
  isVisible: boolean;
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  isVisible,
  initialRange,
  onApply,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const [range, setRange] = useState(initialRange);

  function applyRange(newRange: DateRange): void {
    onApply(newRange);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('orders.dateRange.title')}
      onClose={onClose}
      action={{ label: t('common.actions.clear'), onPress: () => applyRange({}) }}
      footer={<Button label={t('orders.dateRange.apply')} onPress={() => applyRange(range)} />}
    >
      <ChipRow isWrapping>
        {getPresets().map(({ label, from, to }) => (
          <Chip
            key={label}
            label={label}
            isSelected={range.from === from && range.to === to}
            onPress={() => setRange({ from, to })}
          />
        ))}
      </ChipRow>
      <DateField
        label={t('orders.dateRange.from')}
        placeholder={t('orders.dateRange.anyDate')}
        value={range.from}
        maximumDate={range.to}
        onChange={(from) => setRange({ ...range, from })}
        onClear={() => setRange({ to: range.to })}
      />
      <DateField
        label={t('orders.dateRange.to')}
        placeholder={t('orders.dateRange.anyDate')}
        value={range.to}
        minimumDate={range.from}
        onChange={(to) => setRange({ ...range, to })}
        onClear={() => setRange({ from: range.from })}
      />
    </Sheet>
  );
}
