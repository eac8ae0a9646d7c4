import type { QueryParams, Schemas } from '../../types/api';
import type { CalendarEvent } from '../../types/calendar';
import type { ApiClient } from './client';

/** Includes each meeting that falls between `from` and `to` in any time zone. */
export async function fetchCalendarEvents(
  api: ApiClient,
  params: QueryParams<'/calendar'>,
  signal?: AbortSignal,
): Promise<CalendarEvent[]> {
  return (await api.get<Schemas['Calendar']>('/calendar', { params, signal })).data.results;
}
