import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

for (const role of ['customer', 'manager'] as const) {
  test(`${role} profile`, async ({ openApp }) => {
    const page = await openApp(role, '/profile');
    await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
    await captureScreen(page, `profile/${role}`);

    await goOffline(page);
    await expect(page.getByRole('status').getByText(/You're offline/)).toBeVisible();
    await captureScreen(page, `profile/${role}-offline`);
  });
}

test('profile, notifications denied', async ({ openApp }) => {
  const page = await openApp('customer', '/profile', {
    storage: { 'standIn.notificationPermission': 'denied' },
  });
  await page.getByText('Open settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile/permission-denied');
});

test('profile, error', async ({ openApp }) => {
  const page = await openApp('customer', '/profile', {
    beforeLoad: (page) => failRequests(page, '/me'),
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'profile/error');
});

test('profile, long content', async ({ openApp, control, company }) => {
  const { password } = company.customer;
  const { email } = await control.createRecord<{ email: string }>(
    'accounts.factories.CustomerFactory',
    {
      company,
      password,
      name: 'Maria-Alexandra Konstantinopoulou van der Westhuizen',
      email: `maria-alexandra.${company.id}@international-bakeries.example`,
    },
  );
  const page = await openApp({ email, password }, '/profile');
  await expect(page.getByText(email)).toBeVisible();
  await captureScreen(page, 'profile/long');
});

test('profile, deletion request', async ({ openApp, company }) => {
  const page = await openApp(company.customer, '/profile');
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await captureScreen(page, 'profile/deletion-confirmation');

  const releaseRequests = await holdRequests(page, '/deletion-requests');
  await page.getByRole('button', { name: 'Send request' }).click();
  await captureScreen(page, 'profile/deletion-busy');

  releaseRequests();
  await expect(page.getByText('Data deletion requested')).toBeVisible();
  await captureScreen(page, 'profile/deletion-requested');
});
