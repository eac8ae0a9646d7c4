import { dropSockets, expect, goOffline, goOnline, test } from './support';
import {
  attachFile,
  createChatMessages,
  createPhotoFile,
  getComposer,
  sendChatMessage,
} from './support/chat';
import { createPdfFile, getButton } from './support/inquiries';

const QUESTION = 'Is Thursday still the plan?';

test("acceptance 12: a customer's message reaches the manager live and is marked read", async ({
  company,
  openApp,
}) => {
  const customerPage = await openApp(company.customer, '/chat');
  const managerPage = await openApp(company.manager, '/conversations');
  await expect(managerPage.getByText('No messages yet')).toBeVisible();

  await sendChatMessage(customerPage, QUESTION);
  await expect(customerPage.getByText('Sent', { exact: true })).toBeVisible();
  await managerPage.getByRole('button', { name: /1 unread · Clara Novak: Is Thursday/ }).click();

  await expect(managerPage.getByTestId('message-row')).toContainText([QUESTION]);
  await expect(customerPage.getByText('Read', { exact: true })).toBeVisible();

  await sendChatMessage(customerPage, 'We can unload from 07:00.');

  await expect(managerPage.getByTestId('message-row').first()).toContainText('unload from 07:00');
  await expect(customerPage.getByTestId('message-row').first()).toContainText('Read');
});

test('the header badge counts unread messages and clears once they are read', async ({
  company,
  openApp,
}) => {
  const customerPage = await openApp(company.customer, '/orders');
  const managerPage = await openApp(company.manager, `/chat/${company.id}`);

  await sendChatMessage(managerPage, 'Good morning.');
  await sendChatMessage(managerPage, 'Your starch has left Manila.');
  await customerPage.getByRole('button', { name: 'Chat, 2 unread' }).click();
  await expect(managerPage.getByText('Read', { exact: true })).toBeVisible();
  await customerPage.getByRole('button', { name: 'Back' }).click();

  await expect(customerPage.getByRole('button', { name: 'Chat', exact: true })).toBeVisible();
});

test('messages arrive once and in order across dropped sockets', async ({ company, openApp }) => {
  const customerPage = await openApp(company.customer, '/chat');
  const managerPage = await openApp(company.manager, `/chat/${company.id}`);
  await sendChatMessage(customerPage, 'First');
  await expect(managerPage.getByText('First', { exact: true })).toBeVisible();

  await goOffline(managerPage);
  await dropSockets(customerPage);
  await sendChatMessage(customerPage, 'Second');
  await sendChatMessage(customerPage, 'Third');
  await expect(customerPage.getByTestId('message-row').first()).toContainText(/Third.*Sent/);
  await goOnline(managerPage);

  await expect(managerPage.getByTestId('message-row')).toHaveText([/Third/, /Second/, /First/]);
  await expect(customerPage.getByTestId('message-row')).toHaveText([/Third/, /Second/, /First/]);
});

test('the manager opens a document that the customer sent', async ({ company, openApp }) => {
  const customerPage = await openApp(company.customer, '/chat');
  const managerPage = await openApp(company.manager, `/chat/${company.id}`);

  await attachFile(customerPage, createPdfFile('Receiving report.pdf'));
  await getButton(customerPage, 'Send').click();
  const download = managerPage.waitForEvent('download');
  await managerPage.getByRole('button', { name: 'Open Receiving report.pdf' }).click();

  expect((await download).suggestedFilename()).toBe('Receiving report.pdf');
});

test('the manager sees a photo that the customer sent', async ({ company, openApp }) => {
  const customerPage = await openApp(company.customer, '/chat');
  const managerPage = await openApp(company.manager, `/chat/${company.id}`);
  const photo = await createPhotoFile(customerPage);

  await attachFile(customerPage, photo);
  await getButton(customerPage, 'Send').click();

  await expect(managerPage.getByAltText(photo.name)).toHaveJSProperty('naturalWidth', 300);
});

test('offline, the history and the draft survive a restart and sending is refused', async ({
  company,
  control,
  openApp,
}) => {
  await createChatMessages(control, company, [[company.manager, 'Good morning.']]);
  const page = await openApp(company.customer, '/chat');
  await expect(page.getByText('Good morning.')).toBeVisible();
  await goOffline(page);

  await sendChatMessage(page, QUESTION);
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await page.reload();

  await expect(page.getByTestId('message-row')).toHaveText([/Good morning/]);
  await expect(getComposer(page)).toHaveValue(QUESTION);
});

test('a message without an ack is sent once after a restart', async ({ company, openApp }) => {
  let isSocketMuted = true;
  const page = await openApp(company.customer, '/chat', {
    beforeLoad: (page) =>
      page.routeWebSocket(/\/chat\?/, (socket) => void (isSocketMuted || socket.connectToServer())),
  });
  await sendChatMessage(page, QUESTION);
  await expect(page.getByText('Sending…')).toBeVisible();

  isSocketMuted = false;
  await page.reload();

  await expect(page.getByTestId('message-row')).toHaveText([/Thursday.*Sent/]);
});

test('scrolling up loads older messages', async ({ company, control, openApp }) => {
  await createChatMessages(
    control,
    company,
    Array.from({ length: 30 }, (_, index) => [company.manager, `Update ${index + 1}.`]),
  );
  const page = await openApp(company.customer, '/chat');
  await page.getByText('Update 30.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Update 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
