import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import dayjs, { type Dayjs } from 'dayjs';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { fetchCalendarEvents } from '../services/api/calendar';
import type { ApiClient } from '../services/api/client';
import type { CalendarEvent } from '../types/calendar';
import { toCalendarDate } from '../utils/dates';

export const CALENDAR_KEY = ['calendar'];

function getMonthOptions(api: ApiClient, month: Dayjs): UseQueryOptions<CalendarEvent[]> {
  const period = {
    from: toCalendarDate(month.startOf('month').toDate()),
    to: toCalendarDate(month.endOf('month').toDate()),
  };
  return {
    queryKey: [...CALENDAR_KEY, period],
    queryFn: ({ signal }) => fetchCalendarEvents(api, period, signal),
  };
}

/** Loads the month that starts on `monthStart`, then prefetches the two adjacent months. */
export function useCalendarMonth(monthStart: string): UseQueryResult<CalendarEvent[]> {
  const { api, queryClient } = useServices();
  const query = useQuery(getMonthOptions(api, dayjs(monthStart)));
  const { isSuccess } = query;

  useEffect(() => {
    if (!isSuccess) return;
    for (const monthOffset of [1, -1]) {
      const adjacentMonth = dayjs(monthStart).add(monthOffset, 'month');
      void queryClient.prefetchQuery(getMonthOptions(api, adjacentMonth));
    }
  }, [api, queryClient, monthStart, isSuccess]);

  return query;
}
