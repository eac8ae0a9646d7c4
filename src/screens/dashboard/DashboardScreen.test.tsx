import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { NO_RESPONSE } from '../../../test/support/apiStub';
import {
  createDashboard,
  createDeliveryEvent,
  createMeetingEvent,
  setUpFixedDate,
  toInstant,
} from '../../../test/support/calendarFactories';
import { createPage } from '../../../test/support/factories';
import { createInquiry } from '../../../test/support/inquiryFactories';
import {
  createOrder,
  createOrderEvent,
  createShippingDocument,
} from '../../../test/support/orderFactories';
import { renderScreen } from '../../../test/support/render';
import type { Dashboard } from '../../services/api/dashboard';
import { invalidateResource } from '../../services/query/invalidateResource';
import { DashboardScreen } from './DashboardScreen';

setUpFixedDate();

async function renderDashboard(overrides: Partial<Dashboard> = {}, routes = {}) {
  const context = await renderScreen(DashboardScreen, {
    routes: {
      'GET /dashboard': createDashboard(overrides),
      'GET /orders': createPage([]),
      'GET /inquiries': createPage([]),
      ...routes,
    },
  });
  await screen.findByText('Coming up');
  await waitFor(() => expect(context.services.queryClient.isFetching()).toBe(0));
  return context;
}

test.each([
  [2, 'Good evening, Dana'],
  [8, 'Good morning, Dana'],
  [12, 'Good afternoon, Dana'],
  [18, 'Good evening, Dana'],
])('at %i:00 the greeting is "%s"', async (hour, expectedGreeting) => {
  jest.setSystemTime(new Date(2027, 0, 10, hour));

  await renderDashboard();

  expect(screen.getByText(expectedGreeting)).toBeOnTheScreen();
});

test("sends the phone's UTC offset", async () => {
  const { api } = await renderDashboard();

  expect(api.getRequests('GET /dashboard')[0]?.params).toEqual({
    utcOffsetMinutes: dayjs().utcOffset(),
  });
});

test.each([
  ['Open orders, 6', 'Orders', { filter: 'open' }],
  ['In transit, 2', 'Orders', { filter: 'in_transit' }],
  ['Open inquiries, 3', 'Inquiries', { filter: 'open' }],
  ['Unread chats, 4', 'Chat', undefined],
])('the tile "%s" opens %s', async (name, expectedScreen, expectedParams) => {
  const { onNavigate } = await renderDashboard({
    openOrderCount: 6,
    inTransitCount: 2,
    openInquiryCount: 3,
    unreadChatCount: 4,
  });

  await fireEventAsync.press(screen.getByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith(expectedScreen, expectedParams);
});

test.each([
  ['Nothing scheduled', 'Chat', undefined],
  ['No orders yet', 'Products', undefined],
  ['No inquiries — ask a question', 'NewInquiry', { type: 'qa' }],
])('the prompt "%s" opens %s', async (prompt, expectedScreen, expectedParams) => {
  const { onNavigate } = await renderDashboard();

  await fireEventAsync.press(await screen.findByText(prompt));

  expect(onNavigate).toHaveBeenCalledWith(expectedScreen, expectedParams);
});

test('shows "No updates yet" for a customer whose orders are closed and have no history', async () => {
  await renderDashboard({}, { 'GET /orders': createPage([createOrder({ status: 'delivered' })]) });

  expect(await screen.findByText('No updates yet')).toBeOnTheScreen();
});

test('omits the inquiry prompt for a customer whose inquiries are closed', async () => {
  await renderDashboard(
    {},
    { 'GET /inquiries': createPage([createInquiry({ status: 'closed' })]) },
  );
  await screen.findByText('No orders yet');

  expect(screen.queryByText('No inquiries — ask a question')).toBeNull();
});

test('a tile opens its list while the counts load', async () => {
  const { onNavigate } = await renderScreen(DashboardScreen, {
    routes: { 'GET /dashboard': () => NO_RESPONSE },
  });

  await fireEventAsync.press(screen.getByRole('button', { name: 'In transit' }));

  expect(onNavigate).toHaveBeenCalledWith('Orders', { filter: 'in_transit' });
});

test.each([
  ['Quality review', 'MeetingDetail', { meetingId: 'meeting-1' }],
  ['SO-1042 arrives', 'OrderDetail', { orderId: 'order-1' }],
  ['SO-1042 is confirmed', 'OrderDetail', { orderId: 'order-1' }],
])('the row "%s" opens %s', async (title, expectedScreen, expectedParams) => {
  const { onNavigate } = await renderDashboard({
    upcomingEvents: [createDeliveryEvent(), createMeetingEvent()],
    latestChanges: [createOrderEvent()],
  });

  await fireEventAsync.press(screen.getByText(title));

  expect(onNavigate).toHaveBeenCalledWith(expectedScreen, expectedParams);
});

test('dates a meeting that began on an earlier day today', async () => {
  await renderDashboard({
    upcomingEvents: [createMeetingEvent({ startAt: toInstant('2027-01-08T09:00') })],
  });

  expect(screen.getByText('10')).toBeOnTheScreen();
});

test('the age of an update advances while the Dashboard stays open', async () => {
  await renderDashboard({
    latestChanges: [createOrderEvent({ at: toInstant('2027-01-10T12:00') })],
  });

  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));

  expect(screen.getByText('5 minutes ago')).toBeOnTheScreen();
});

test('offers Download on a new document', async () => {
  await renderDashboard({
    latestChanges: [
      createOrderEvent({ kind: 'document_added', document: createShippingDocument() }),
    ],
  });

  expect(screen.getByRole('button', { name: 'Download Invoice' })).toBeOnTheScreen();
});

test("names a new certificate's lot", async () => {
  const document = createShippingDocument({ kind: 'coa', lotNumber: 'L7' });

  await renderDashboard({
    latestChanges: [createOrderEvent({ kind: 'document_added', document })],
  });

  expect(screen.getByText(/SO-1042 · Lot L7$/)).toBeOnTheScreen();
});

test('updates a count when an inquiry changes', async () => {
  const { api, services } = await renderDashboard();
  api.setRoutes({ 'GET /dashboard': createDashboard({ openInquiryCount: 1 }) });

  await act(async () => invalidateResource(services.queryClient, 'inquiry'));

  expect(await screen.findByRole('button', { name: 'Open inquiries, 1' })).toBeOnTheScreen();
});
