import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { Dashboard } from '../services/api/dashboard';
import {
  cancelMeeting,
  createMeeting,
  fetchMeeting,
  updateMeeting,
  type MeetingChanges,
  type NewMeeting,
} from '../services/api/meetings';
import { invalidateResource } from '../services/query/invalidateResource';
import type { CalendarEvent, Meeting } from '../types/calendar';
import { CALENDAR_KEY } from './calendar';
import { DASHBOARD_KEY } from './dashboard';
import { useApiMutation, type ApiMutation } from './useApiMutation';

function getMeetingKey(meetingId: string): string[] {
  return ['meetings', 'detail', meetingId];
}

function findListedMeeting(queryClient: QueryClient, meetingId: string): Meeting | undefined {
  const upcomingEvents = queryClient.getQueryData<Dashboard>(DASHBOARD_KEY)?.upcomingEvents ?? [];
  const monthEvents = queryClient
    .getQueriesData<CalendarEvent[]>({ queryKey: CALENDAR_KEY, type: 'active' })
    .flatMap(([, events]) => events ?? []);
  return [...monthEvents, ...upcomingEvents]
    .filter((event) => event.type === 'meeting')
    .find((meeting) => meeting.id === meetingId);
}

function storeMeeting(queryClient: QueryClient, meeting: Meeting): void {
  queryClient.setQueryData(getMeetingKey(meeting.id), meeting);
  invalidateResource(queryClient, 'meeting');
}

/** Starts from the meeting's row in the Calendar or the Dashboard, so it opens at once and offline. */
export function useMeeting(meetingId: string): UseQueryResult<Meeting> {
  const { api, queryClient } = useServices();
  return useQuery<Meeting>({
    queryKey: getMeetingKey(meetingId),
    queryFn: ({ signal }) => fetchMeeting(api, meetingId, signal),
    initialData: () => findListedMeeting(queryClient, meetingId),
    initialDataUpdatedAt: 0,
  });
}

export function useCreateMeeting(): ApiMutation<Meeting, NewMeeting> {
  const { api, queryClient } = useServices();
  return useApiMutation<Meeting, NewMeeting>({
    mutationFn: (meeting) => createMeeting(api, meeting),
    onSuccess: (meeting) => storeMeeting(queryClient, meeting),
  });
}

export function useUpdateMeeting(meetingId: string): ApiMutation<Meeting, MeetingChanges> {
  const { api, queryClient } = useServices();
  return useApiMutation<Meeting, MeetingChanges>({
    mutationFn: (changes) => updateMeeting(api, meetingId, changes),
    onSuccess: (meeting) => storeMeeting(queryClient, meeting),
  });
}

export function useCancelMeeting(meeting: Meeting): ApiMutation<void> {
  const { api, queryClient } = useServices();
  return useApiMutation({
    mutationFn: () => cancelMeeting(api, meeting.id),
    // The response has no body. The refetch replaces this `cancelledAt` with the server's.
    onSuccess: () =>
      storeMeeting(queryClient, { ...meeting, cancelledAt: new Date().toISOString() }),
    errorDisplay: 'toast',
  });
}
