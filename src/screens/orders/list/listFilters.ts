import type { OrderFilters, OrderStatus } from '../../../types/orders';
import { OPEN_STATUSES } from '../../../utils/orders';

export type StatusFilter = 'all' | 'open' | OrderStatus;

/** Inclusive calendar dates. */
export type DateRange = Pick<OrderFilters, 'from' | 'to'>;

export interface ListFilters {
  searchText: string;
  status: StatusFilter;
  dateRange: DateRange;
  companyId?: string;
}

export function createListFilters(status: StatusFilter = 'all'): ListFilters {
  return { searchText: '', status, dateRange: {} };
}

function getStatuses(status: StatusFilter): OrderStatus[] | undefined {
  if (status === 'all') return undefined;
  return status === 'open' ? OPEN_STATUSES : [status];
}

export function toOrderFilters({
  searchText,
  status,
  dateRange,
  companyId,
}: ListFilters): OrderFilters {
  return {
    q: searchText.trim() || undefined,
    status: getStatuses(status),
    companyId,
    ...dateRange,
  };
}
