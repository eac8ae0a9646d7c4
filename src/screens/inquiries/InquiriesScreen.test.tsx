import { fireEventAsync, screen } from '@testing-library/react-native';

import { createPage } from '../../../test/support/factories';
import { createInquiry, createInquiryCounts } from '../../../test/support/inquiryFactories';
import { renderScreen } from '../../../test/support/render';
import { InquiriesScreen } from './InquiriesScreen';

function renderList(params?: object, routes = {}) {
  return renderScreen(InquiriesScreen, {
    params,
    routes: {
      'GET /inquiries': createPage([createInquiry()]),
      'GET /inquiries/counts': createInquiryCounts(),
      ...routes,
    },
  });
}

test('opens an inquiry', async () => {
  const { onNavigate } = await renderList();

  await fireEventAsync.press(await screen.findByText('Shelf life'));

  expect(onNavigate).toHaveBeenCalledWith('InquiryDetail', { inquiryId: 'inquiry-1' });
});

test('counts open and answered inquiries under the open filter', async () => {
  await renderList({ filter: 'open' });

  expect(await screen.findByRole('tab', { name: 'Q&A 3' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'C&C 2' })).toBeOnTheScreen();
});

test('starts on the claims when only they match the filter', async () => {
  const counts = createInquiryCounts({ qa: { open: 0, answered: 0, closed: 4 } });

  await renderList({ filter: 'open' }, { 'GET /inquiries/counts': counts });

  expect(await screen.findByRole('tab', { name: 'C&C 2', selected: true })).toBeOnTheScreen();
});

test("starts a new inquiry of the segment's type", async () => {
  const { onNavigate } = await renderList();
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'C&C 5' }));

  await fireEventAsync.press(screen.getByRole('button', { name: 'New inquiry' }));

  expect(onNavigate).toHaveBeenCalledWith('NewInquiry', { type: 'cc' });
});

test('prompts for a question when there are no inquiries', async () => {
  await renderList(undefined, { 'GET /inquiries': createPage([]) });

  expect(await screen.findByText('No inquiries — ask a question')).toBeOnTheScreen();
});

test('prompts for a first question under the open filter too', async () => {
  const zeroCounts = { open: 0, answered: 0, closed: 0 };

  await renderList(
    { filter: 'open' },
    {
      'GET /inquiries': createPage([]),
      'GET /inquiries/counts': createInquiryCounts({ qa: zeroCounts, cc: zeroCounts }),
    },
  );

  expect(await screen.findByText('No inquiries — ask a question')).toBeOnTheScreen();
});
