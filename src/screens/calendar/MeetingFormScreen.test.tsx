import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/apiStub';
import { createMeeting, setUpFixedDate, toInstant } from '../../../test/support/calendarFactories';
import { createManager } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/formActions';
import { renderScreen } from '../../../test/support/render';
import { MeetingFormScreen } from './MeetingFormScreen';

setUpFixedDate();

async function renderForm(params: object = { date: '2027-01-14' }, user = createManager()) {
  const context = await renderScreen(MeetingFormScreen, {
    user,
    params,
    routes: {
      'POST /meetings': createMeeting({ title: 'Starch trial', location: '' }),
      'GET /meetings/meeting-1': createMeeting(),
      'PATCH /meetings/meeting-1': createMeeting(),
    },
  });
  await fireEventAsync.changeText(await screen.findByLabelText('Title'), 'Starch trial');
  return context;
}

async function pickDateTime(name: RegExp, date: Date) {
  await pressButton(name);
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', date);
}

test("creates a meeting for the manager's only company", async () => {
  const { api } = await renderForm();

  await pressButton('Schedule meeting');

  await screen.findByText('Meeting scheduled');
  expect(api.getRequests('POST /meetings')[0]?.body).toEqual({
    companyId: 'company-1',
    title: 'Starch trial',
    location: '',
    startAt: toInstant('2027-01-14T10:00'),
    endAt: toInstant('2027-01-14T11:00'),
    clientId: expect.any(String),
  });
});

test('opens the created meeting without asking to discard', async () => {
  const { onNavigate } = await renderForm();

  await pressButton('Schedule meeting');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('MeetingDetail', { meetingId: 'meeting-1' }),
  );
});

test('a second attempt repeats the clientId', async () => {
  const { api } = await renderForm();
  api.setRoutes({ 'POST /meetings': createErrorResponse(503) });
  await pressButton('Schedule meeting');
  await screen.findByText('Retry');

  await pressButton('Schedule meeting');

  await waitFor(() => expect(api.getRequests('POST /meetings')).toHaveLength(2));
  const [firstRequest, secondRequest] = api.getRequests('POST /meetings');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

test('applies the current values to the meeting of a repeated clientId', async () => {
  const { api } = await renderForm();
  api.setRoutes({ 'POST /meetings': createMeeting({ title: 'Earlier title', location: '' }) });

  await pressButton('Schedule meeting');

  await screen.findByText('Meeting scheduled');
  expect(api.getRequests('PATCH /meetings/meeting-1')[0]?.body).toMatchObject({
    title: 'Starch trial',
  });
});

test('a manager of several companies must choose one', async () => {
  const managedCompanies = [
    { id: 'company-1', name: 'Northgate Bakery' },
    { id: 'company-2', name: 'Orchard Drinks' },
  ];
  await renderForm({}, createManager({ managedCompanies }));

  await pressButton('Schedule meeting');

  expect(await screen.findByText('Company required')).toBeOnTheScreen();
});

test('the end follows the start', async () => {
  await renderForm();

  await pickDateTime(/^Start date/, new Date(2027, 0, 20));

  expect(screen.getByRole('button', { name: 'End date, Wed, Jan 20' })).toBeOnTheScreen();
});

test('an end before the start shows an error at once', async () => {
  await renderForm();

  await pickDateTime(/^End time/, new Date(2027, 0, 14, 9));

  expect(await screen.findByText('Must end after it starts')).toBeOnTheScreen();
});

test("shows the server's error for endAt", async () => {
  const message = 'A meeting can last at most 31 days.';
  const { api } = await renderForm();
  api.setRoutes({
    'POST /meetings': createErrorResponse(400, { fieldErrors: { endAt: [message] } }),
  });

  await pressButton('Schedule meeting');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  const { api } = await renderForm({ meetingId: 'meeting-1' });

  await pressButton('Save changes');

  await screen.findByText('Meeting updated');
  expect(api.getRequests('PATCH /meetings/meeting-1')[0]?.body).toEqual({ title: 'Starch trial' });
});

test('closing with changes asks first', async () => {
  await renderForm();

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
