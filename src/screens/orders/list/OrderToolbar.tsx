import type { ReactElement } from 'react';

import { Chip, ChipRow } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Panel } from '../../../components/Panel';
import { SearchField } from '../../../components/SearchField';
import { CompanyFilterChip } from '../../../containers/CompanyPicker';
import { t } from '../../../i18n';
import { formatDate } from '../../../utils/dates';
import { getStatusLabel } from '../../../utils/orders';
import { useFormSheet } from '../useFormSheet';
import { DateRangeSheet } from './DateRangeSheet';
import type { DateRange, ListFilters, StatusFilter } from './listFilters';

// The filters that the Dashboard and the Inbox link to come first, so they show without scrolling.
const CUSTOMER_FILTERS: StatusFilter[] = [
  'all',
  'open',
  'in_transit',
  'delivered',
  'cancelled',
  'received',
  'confirmed',
  'in_production',
  'shipped',
];
const MANAGER_FILTERS: StatusFilter[] = [
  'all',
  'received',
  'open',
  'confirmed',
  'in_production',
  'shipped',
  'in_transit',
  'delivered',
  'cancelled',
];

function getFilterLabel(status: StatusFilter): string {
  return status === 'all' || status === 'open'
    ? t(`orders.list.${status}`)
    : getStatusLabel(status);
}

function formatDateRange(range: DateRange): string | undefined {
  const from = range.from && formatDate(range.from);
  const to = range.to && formatDate(range.to);
  if (from && to) return t('orders.dateRange.between', { from, to });
  if (from) return t('orders.dateRange.since', { from });
  return to && t('orders.dateRange.until', { to });
}

interface OrderToolbarProps {
  filters: ListFilters;
  isManager: boolean;
  onChange: (changes: Partial<ListFilters>) => void;
}

export function OrderToolbar({ filters, isManager, onChange }: OrderToolbarProps): ReactElement {
  const dateSheet = useFormSheet();
  const rangeLabel = formatDateRange(filters.dateRange);

  return (
    <Panel variant="toolbar">
      <SearchField
        placeholder={t('orders.list.search')}
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
        right={
          <IconButton
            variant="tinted"
            icon={rangeLabel ? 'calendar' : 'calendar-outline'}
            accessibilityLabel={t('orders.dateRange.open')}
            onPress={dateSheet.open}
          />
        }
      />
      <ChipRow>
        {!!rangeLabel && (
          <Chip
            kind="menu"
            isSelected
            label={rangeLabel}
            trailingIcon="close"
            accessibilityLabel={t('orders.dateRange.clear', { range: rangeLabel })}
            onPress={() => onChange({ dateRange: {} })}
          />
        )}
        <CompanyFilterChip
          value={filters.companyId}
          onChange={(companyId) => onChange({ companyId })}
        />
        {(isManager ? MANAGER_FILTERS : CUSTOMER_FILTERS).map((status) => (
          <Chip
            key={status}
            label={getFilterLabel(status)}
            isSelected={status === filters.status}
            onPress={() => onChange({ status })}
          />
        ))}
      </ChipRow>
      <DateRangeSheet
        key={dateSheet.key}
        isVisible={dateSheet.isVisible}
        initialRange={filters.dateRange}
        onApply={(dateRange) => onChange({ dateRange })}
        onClose={dateSheet.close}
      />
    </Panel>
  );
}
