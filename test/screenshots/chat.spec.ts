import {
  attachFile,
  createChatMessages,
  createPhotoFile,
  getComposer,
  muteChatSocket,
  sendChatMessage,
} from '../e2e/support/chat';
import { NOTIFICATIONS_DENIED } from '../e2e/support/deviceStorage';
import { createPdfFile, getButton } from '../e2e/support/inquiries';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

const LONG_NAME = 'Internationale Süßwaren- und Backmittelfabrik Niederrhein GmbH & Co. KG';
const LONG_TEXT =
  'For the spring range we would need the low-viscosity grade in 25 kg bags, on heat-treated ' +
  'pallets, with the lot number printed on two sides.';

test.describe('chat', () => {
  // The muted socket sends no read frame, which would change the demo data.
  test('content and offline', async ({ openApp }) => {
    const page = await openApp('customer', '/chat', { beforeLoad: muteChatSocket });
    await expect(page.getByText('Yes, the ship is on time.')).toBeVisible();
    await captureScreen(page, 'chat/customer');

    await getComposer(page).fill('Thank you, Daniel.');
    await goOffline(page);
    await expect(page.getByRole('status').getByText(/You're offline/)).toBeVisible();
    await captureScreen(page, 'chat/offline');
  });

  test('manager', async ({ openApp }) => {
    const page = await openApp('manager', '/conversations', { beforeLoad: muteChatSocket });
    await page.getByRole('button', { name: /^Harbor Bakery/ }).click();
    await expect(page.getByText('Yes, the ship is on time.')).toBeVisible();
    await captureScreen(page, 'chat/manager');
  });

  test('empty, read and typing', async ({ company, openApp }) => {
    const page = await openApp(company.customer, '/chat');
    await expect(page.getByText('No messages yet')).toBeVisible();
    await captureScreen(page, 'chat/empty');

    const managerPage = await openApp(company.manager, `/chat/${company.id}`);
    await sendChatMessage(managerPage, 'Good morning. Your starch left Manila on schedule.');
    await sendChatMessage(page, 'Perfect. Is Thursday still the plan?');
    await expect(page.getByText('Read', { exact: true })).toBeVisible();
    await expect(async () => {
      await getComposer(managerPage).press('y');
      await expect(page.getByRole('img', { name: /is typing/ })).toBeVisible({ timeout: 500 });
    }).toPass();
    await captureScreen(page, 'chat/typing');
  });

  test('sending and failed', async ({ company, control, openApp }) => {
    await createChatMessages(control, company, [[company.manager, 'When can you unload?']]);
    const page = await openApp(company.customer, '/chat', { beforeLoad: muteChatSocket });
    await sendChatMessage(page, 'Thursday from 07:00, at dock 2.');
    await captureScreen(page, 'chat/sending');

    await expect(page.getByText('Not sent')).toBeVisible({ timeout: 20_000 });
    await captureScreen(page, 'chat/failed');
  });

  test('attachment and long content', async ({ company, control, openApp }) => {
    await createChatMessages(control, company, [
      [company.colleague, LONG_TEXT],
      [company.manager, `https://millrace.example/${'specification'.repeat(6)}`],
    ]);
    const page = await openApp(company.customer, '/chat');
    await attachFile(page, createPdfFile('Packaging requirements for the spring range 2027.pdf'));
    await getComposer(page).fill(LONG_TEXT);
    await captureScreen(page, 'chat/long-content');

    await getComposer(page).fill(LONG_TEXT.repeat(30));
    await expect(page.getByText(/Use at most/)).toBeVisible();
    await captureScreen(page, 'chat/too-long');
  });

  test('a photo and a document without text', async ({ company, openApp }) => {
    const page = await openApp(company.customer, '/chat');
    await attachFile(page, createPdfFile());
    await getButton(page, 'Send').click();
    await attachFile(page, await createPhotoFile(page));
    await getButton(page, 'Send').click();
    await expect(page.getByTestId('message-list').getByAltText('Pallet.png')).toBeVisible();
    await captureScreen(page, 'chat/attachments');
  });

  test('no manager', async ({ control, company, openApp }) => {
    const { password } = company.customer;
    const unmanagedCompany = await control.createRecord('accounts.factories.CompanyFactory', {
      manager: null,
    });
    const customer = await control.createRecord<{ email: string }>(
      'accounts.factories.CustomerFactory',
      { company: unmanagedCompany, password },
    );
    const page = await openApp({ email: customer.email, password }, '/chat');
    await expect(page.getByText('No messages yet')).toBeVisible();
    await captureScreen(page, 'chat/no-manager-empty');

    await sendChatMessage(page, 'Hello, who can quote us for pectin?');
    await expect(page.getByText('Sent', { exact: true })).toBeVisible();
    await captureScreen(page, 'chat/no-manager');
  });
});

test.describe('conversations', () => {
  test('content and offline', async ({ openApp }) => {
    const page = await openApp('manager', '/conversations');
    await expect(page.getByText('Harbor Bakery')).toBeVisible();
    await captureScreen(page, 'conversations/content');

    await goOffline(page);
    await expect(page.getByRole('status').getByText(/You're offline/)).toBeVisible();
    await captureScreen(page, 'conversations/offline');
  });

  test('long list and no match', async ({ company, control, openApp }) => {
    const { manager } = company;
    for (const name of ['Alder', 'Birch', 'Cedar', 'Elm', 'Hazel', 'Larch', 'Maple']) {
      await control.createRecord('accounts.factories.CompanyFactory', {
        manager,
        name: `${name} Foods`,
      });
    }
    const longNameCompany = await control.createRecord('accounts.factories.CompanyFactory', {
      manager,
      name: LONG_NAME,
    });
    await createChatMessages(control, company, [[company.customer, LONG_TEXT]]);
    await createChatMessages(control, longNameCompany, [[manager, LONG_TEXT]]);
    const page = await openApp(manager, '/conversations', NOTIFICATIONS_DENIED);
    await expect(page.getByText('Alder Foods')).toBeVisible();
    await captureScreen(page, 'conversations/long-content');

    await page.getByRole('searchbox').fill('Walnut');
    await captureScreen(page, 'conversations/no-match');
  });

  test('empty', async ({ company, control, openApp }) => {
    const { password } = company.manager;
    const { email } = await control.createRecord<{ email: string }>(
      'accounts.factories.ManagerFactory',
      { password },
    );
    const page = await openApp({ email, password }, '/conversations');
    await expect(page.getByText('No companies yet')).toBeVisible();
    await captureScreen(page, 'conversations/empty');
  });
});

for (const [name, account] of [
  ['chat', 'customer'],
  ['conversations', 'manager'],
] as const) {
  test(`${name} loading`, async ({ openApp }) => {
    const page = await openApp(account, `/${name}`, {
      beforeLoad: (page) => holdRequests(page, `/${name}`),
    });
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await captureScreen(page, `${name}/loading`);
  });

  test(`${name} error`, async ({ openApp }) => {
    const page = await openApp(account, `/${name}`, {
      // A pong would retry the request during the capture.
      beforeLoad: (page) => Promise.all([failRequests(page, `/${name}`), muteChatSocket(page)]),
    });
    await expect(page.getByText("Couldn't load this")).toBeVisible();
    await captureScreen(page, `${name}/error`);
  });
}
