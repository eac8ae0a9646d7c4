import { expect, test } from './support';
import { createChatMessages } from './support/chat';

const ORDER_STATUSES = ['received', 'in_transit', 'in_transit', 'delivered', 'cancelled'];

for (const { label, expectedCount } of [
  { label: 'Open orders', expectedCount: 3 },
  { label: 'In transit', expectedCount: 2 },
]) {
  test(`"${label}" opens a list of the same count`, async ({ openApp, control, company }) => {
    await Promise.all(
      ORDER_STATUSES.map((status) =>
        control.createRecord('orders.factories.OrderFactory', { company, status }),
      ),
    );
    const page = await openApp(company.customer, '/dashboard');

    await page.getByRole('button', { name: `${label}, ${expectedCount}` }).click();

    await expect(page.getByRole('button', { name: /^SO-\d+/ })).toHaveCount(expectedCount);
  });
}

test('"Open inquiries" opens two segments whose counts add up to it', async ({
  openApp,
  control,
  company,
}) => {
  await control.createRecord('inquiries.factories.InquiryFactory', { company, status: 'open' });
  await control.createRecord('inquiries.factories.InquiryFactory', { company, status: 'answered' });
  await control.createRecord('inquiries.factories.InquiryFactory', { company, status: 'closed' });
  await control.createRecord('inquiries.factories.ClaimFactory', { company, status: 'open' });
  const page = await openApp(company.customer, '/dashboard');

  await page.getByRole('button', { name: 'Open inquiries, 3' }).click();

  await expect(page.getByRole('tab', { name: /Q&A|C&C/ })).toHaveText(['Q&A 2', 'C&C 1']);
  await expect(page.getByRole('button', { name: /Shelf life/ })).toHaveCount(2);
});

test.describe('with two unread messages', () => {
  test.beforeEach(async ({ control, company }) => {
    await createChatMessages(control, company, [
      [company.manager, 'Update one'],
      [company.manager, 'Update two'],
    ]);
  });

  test('"Unread chats" opens the messages that it counts', async ({ openApp, company }) => {
    const page = await openApp(company.customer, '/dashboard');

    await page.getByRole('button', { name: 'Unread chats, 2' }).click();

    await expect(page.getByText(/^Update (one|two)/)).toHaveCount(2);
  });

  test('"Unread chats" is zero after they are read', async ({ openApp, company }) => {
    const page = await openApp(company.customer, '/dashboard');
    await page.getByRole('button', { name: 'Unread chats, 2' }).click();
    await expect(page.getByText('Update two')).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('button', { name: 'Unread chats, 0' })).toBeVisible();
  });
});
