import { fireEventAsync, screen } from '@testing-library/react-native';

import { createManager, createPage } from '../../../test/support/factories';
import { createInquiry, createInquiryCounts } from '../../../test/support/inquiryFactories';
import { createOrderSummary } from '../../../test/support/orderFactories';
import { renderScreen } from '../../../test/support/render';
import { ManagerInboxScreen } from './ManagerInboxScreen';

function renderInbox() {
  const managedCompanies = [
    { id: 'company-1', name: 'Northgate Bakery' },
    { id: 'company-2', name: 'Orchard Drinks' },
  ];
  return renderScreen(ManagerInboxScreen, {
    user: createManager({ managedCompanies }),
    routes: {
      'GET /inquiries': createPage([createInquiry()]),
      'GET /inquiries/counts': createInquiryCounts(),
      'GET /orders': createPage([createOrderSummary({ status: 'received' })]),
    },
  });
}

test('opens on the inquiries that need a reply, counting both types', async () => {
  await renderInbox();

  expect(await screen.findByRole('radio', { name: 'Needs reply 3' })).toBeChecked();
});

test('filters by company', async () => {
  const { api } = await renderInbox();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Company' }));
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Orchard Drinks' }));

  expect(api.getRequests('GET /inquiries').at(-1)?.params).toEqual({
    status: ['open'],
    companyId: 'company-2',
  });
});

test('links to the orders that wait for confirmation', async () => {
  const { onNavigate } = await renderInbox();

  await fireEventAsync.press(await screen.findByRole('button', { name: '1 order to confirm' }));

  expect(onNavigate).toHaveBeenCalledWith('Orders', { filter: 'received' });
});
