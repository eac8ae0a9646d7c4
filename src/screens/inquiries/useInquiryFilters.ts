import { useState } from 'react';

import { useInquiryCounts } from '../../hooks/inquiries';
import type { InquiryStatus, InquiryType } from '../../services/api/inquiries';
import type { TabParamList } from '../../types/navigation';

export const STATUS_FILTERS = ['all', 'open', 'closed'] as const;
type StatusFilter = (typeof STATUS_FILTERS)[number];

/** `open` has the statuses that the Dashboard's tile counts. */
const STATUSES_BY_FILTER: Record<StatusFilter, InquiryStatus[]> = {
  all: ['open', 'answered', 'closed'],
  open: ['open', 'answered'],
  closed: ['closed'],
};

interface Selection {
  filter: StatusFilter;
  type?: InquiryType;
}

interface InquiryFilters extends Required<Selection> {
  statuses: InquiryStatus[];
  /** The number of inquiries that match `filter`; 0 until the counts have loaded. */
  getCount: (type: InquiryType) => number;
  /** Whether the company has any inquiry, whatever the filter. Assumed until the counts load. */
  hasInquiries: boolean;
  select: (change: Partial<Selection>) => void;
}

/** The segment and status filter of the customer's list. New route `params` replace both. */
export function useInquiryFilters(params: TabParamList['Inquiries']): InquiryFilters {
  const counts = useInquiryCounts().data;
  const [choice, setChoice] = useState<Selection & { params: typeof params }>();
  const selection: Selection =
    choice && (!params || choice.params === params)
      ? choice
      : { filter: params?.filter === 'open' ? 'open' : 'all' };
  const { filter } = selection;
  const statuses = STATUSES_BY_FILTER[filter];

  function getCount(type: InquiryType, countedStatuses = statuses): number {
    return countedStatuses.reduce((sum, status) => sum + (counts?.[type][status] ?? 0), 0);
  }

  const totalCount =
    getCount('qa', STATUSES_BY_FILTER.all) + getCount('cc', STATUSES_BY_FILTER.all);
  const type = selection.type ?? (getCount('qa') === 0 && getCount('cc') > 0 ? 'cc' : 'qa');
  return {
    filter,
    type,
    statuses,
    getCount,
    hasInquiries: !counts || totalCount > 0,
    select: (change) => setChoice({ filter, type, params, ...change }),
  };
}
