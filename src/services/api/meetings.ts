import dayjs from 'dayjs';

import type { Schemas } from '../../types/api';
import type { ApiClient } from './client';

export type NewMeeting = Schemas['MeetingCreateRequest'];
export type MeetingChanges = Schemas['PatchedMeetingUpdateRequest'];
type MeetingDetail = Schemas['MeetingDetail'];

function getMeetingPath(meetingId: string): string {
  return `/meetings/${encodeURIComponent(meetingId)}`;
}

export async function fetchMeeting(
  api: ApiClient,
  meetingId: string,
  signal?: AbortSignal,
): Promise<MeetingDetail> {
  return (await api.get<MeetingDetail>(getMeetingPath(meetingId), { signal })).data;
}

export async function createMeeting(api: ApiClient, meeting: NewMeeting): Promise<MeetingDetail> {
  const { title, location, startAt, endAt } = meeting;
  const { data: stored } = await api.post<MeetingDetail>('/meetings', meeting);
  // A repeated `clientId` returns the first attempt's meeting, which lacks any later edits.
  const hasSameValues =
    stored.title === title &&
    stored.location === location &&
    dayjs(stored.startAt).isSame(startAt) &&
    dayjs(stored.endAt).isSame(endAt);
  return hasSameValues
    ? stored
    : updateMeeting(api, stored.id, { title, location, startAt, endAt });
}

export async function updateMeeting(
  api: ApiClient,
  meetingId: string,
  changes: MeetingChanges,
): Promise<MeetingDetail> {
  return (await api.patch<MeetingDetail>(getMeetingPath(meetingId), changes)).data;
}

export async function cancelMeeting(api: ApiClient, meetingId: string): Promise<void> {
  await api.delete(getMeetingPath(meetingId));
}
