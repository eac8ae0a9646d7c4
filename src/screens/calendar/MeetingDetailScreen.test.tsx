import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createMeeting, setUpFixedDate, toInstant } from '../../../test/support/calendarFactories';
import { createCustomer, createManager } from '../../../test/support/factories';
import { renderScreen } from '../../../test/support/render';
import { MeetingDetailScreen } from './MeetingDetailScreen';

const CANCELLED_MEETING = createMeeting({ cancelledAt: '2027-01-09T09:00:00Z' });

setUpFixedDate();

async function renderMeeting(meeting = createMeeting(), user = createCustomer()) {
  const context = await renderScreen(MeetingDetailScreen, {
    user,
    params: { meetingId: meeting.id },
    routes: { 'GET /meetings/meeting-1': meeting, 'DELETE /meetings/meeting-1': {} },
  });
  await screen.findByText(meeting.title);
  return context;
}

/** The last match, because the dialog repeats the label of the button that opens it. */
async function pressButton(name: string) {
  await fireEventAsync.press(screen.getAllByRole('button', { name }).at(-1)!);
}

test.each([
  ['Upcoming', '2027-01-10T13:00', '2027-01-10T14:00'],
  ['In progress', '2027-01-10T11:30', '2027-01-10T12:30'],
  ['Ended', '2027-01-10T10:00', '2027-01-10T11:00'],
])('shows "%s" at noon for a meeting from %s to %s', async (expectedState, start, end) => {
  await renderMeeting(createMeeting({ startAt: toInstant(start), endAt: toInstant(end) }));

  expect(screen.getByText(expectedState)).toBeOnTheScreen();
});

test("Add to calendar shares the meeting's iCalendar file", async () => {
  const { adapters } = await renderMeeting();

  await pressButton('Add to calendar');

  await waitFor(() =>
    expect(adapters.fileViewer.shareFile).toHaveBeenCalledWith(
      'meetings/meeting-1/Quality review.ics',
      'text/calendar',
    ),
  );
});

test('a failed share shows an error', async () => {
  const { adapters } = await renderMeeting();
  adapters.fileViewer.shareFile.mockRejectedValue(new Error('sharing is unavailable'));

  await pressButton('Add to calendar');

  expect(await screen.findByText("Couldn't share this meeting")).toBeOnTheScreen();
});

test.each([
  ['Chat with Marco Bellini', createCustomer()],
  ['Chat with Northgate Bakery', createManager()],
])('"%s" opens the chat with the other party', async (name, user) => {
  const { onNavigate } = await renderMeeting(createMeeting(), user);

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith('Chat', { companyId: 'company-1' });
});

test.each(['Edit', 'Cancel meeting'])('a customer has no "%s"', async (name) => {
  await renderMeeting();

  expect(screen.queryByRole('button', { name })).toBeNull();
});

test.each(['Edit', 'Cancel meeting', 'Add to calendar'])(
  'a cancelled meeting has no "%s"',
  async (name) => {
    await renderMeeting(CANCELLED_MEETING, createManager());

    expect(screen.queryByRole('button', { name })).toBeNull();
  },
);

test('a confirmed cancellation cancels the meeting', async () => {
  const { api } = await renderMeeting(createMeeting(), createManager());
  await pressButton('Cancel meeting');

  await pressButton('Cancel meeting');

  await screen.findByText('Meeting cancelled');
  expect(api.getRequests('DELETE /meetings/meeting-1')).toHaveLength(1);
});

test('a declined cancellation sends nothing', async () => {
  const { api } = await renderMeeting(createMeeting(), createManager());
  await pressButton('Cancel meeting');

  await pressButton('Keep it');

  expect(api.getRequests('DELETE /meetings/meeting-1')).toEqual([]);
});
