import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { useApi } from '../context/ServicesContext';
import { fetchDashboard, type Dashboard } from '../services/api/dashboard';

export const DASHBOARD_KEY = ['dashboard'];

export function useDashboard(): UseQueryResult<Dashboard> {
  const api = useApi();
  return useQuery({
    // The key omits the UTC offset, so that the cached copy still shows in another time zone.
    queryKey: DASHBOARD_KEY,
    queryFn: ({ signal }) => fetchDashboard(api, { utcOffsetMinutes: dayjs().utcOffset() }, signal),
  });
}
