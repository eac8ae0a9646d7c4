import type { Page } from '@playwright/test';

import { DESKTOP_VIEWPORT, runListAction, signInToPortal } from './portal/actions';
import { test } from './portal/emptyServer';
import { expect, signInWithForm } from './support';

const ADMINISTRATOR = { email: 'ines@supplier.example', password: 'administrator-password' };
const CUSTOMER = { email: 'clara@mill-bakery.example', password: 'customer-password' };

const COMPANIES = `customer_number,name,industry,manager_email
K-100,Mill Bakery,Bakery,marta@supplier.example`;
const PRODUCTS = `code,name,form
GS-42,Glucose syrup,Syrup`;
const ORDERS = `order_number,line_number,customer_number,order_date,status,product_code,quantity,unit
SO-7001,1,K-100,2027-01-04,confirmed,GS-42,12.500,t`;
const USERS = `email,name,role,customer_number
${CUSTOMER.email},Clara Novak,customer,K-100`;

async function choosePassword(page: Page, textWithLink: string, password: string) {
  await page.goto(/http\S+\/password\/\S+/.exec(textWithLink)![0]);
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Your password is saved')).toBeVisible();
}

async function openSetupStep(page: Page, title: string) {
  await page.getByRole('link', { name: 'Home' }).first().click();
  await page.getByRole('link', { name: title }).click();
}

async function addManager(page: Page) {
  await openSetupStep(page, 'Add your account managers');
  await page.getByLabel('Name').fill('Marta Lindqvist');
  await page.getByLabel('Email').fill('marta@supplier.example');
  await page.getByLabel('Send the invitation now').uncheck();
  await page.getByRole('button', { name: 'Add user' }).click();
  await expect(page.getByText('The user is added.')).toBeVisible();
}

async function importFile(page: Page, stepTitle: string, content: string) {
  await openSetupStep(page, stepTitle);
  const file = { name: 'records.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await page.locator('input[type=file]').setInputFiles(file);
  await page.getByRole('button', { name: 'Check file' }).click();
  await page.getByRole('button', { name: 'Confirm import' }).click();
  await expect(page.getByText('Imported', { exact: true })).toBeVisible();
}

test.use({ viewport: DESKTOP_VIEWPORT });
// The timeout includes the migration and the start of a second server.
test.describe.configure({ timeout: 300_000 });

test('a customer sees imported orders after setup from an empty database', async ({
  page,
  emptyServer,
}) => {
  const commandOutput = emptyServer.runManagementCommand(
    'create_administrator',
    `--email=${ADMINISTRATOR.email}`,
    '--name=Ines Duarte',
  );
  await choosePassword(page, commandOutput, ADMINISTRATOR.password);
  await signInToPortal(page, emptyServer.url, ADMINISTRATOR);

  await addManager(page);
  await importFile(page, 'Import companies', COMPANIES);
  await importFile(page, 'Import products', PRODUCTS);
  await importFile(page, 'Import orders', ORDERS);
  await importFile(page, "Import your customers' users", USERS);
  await openSetupStep(page, 'Send invitations');
  await runListAction(page, CUSTOMER.email, 'Send or resend invitations');
  await expect(page.getByText('Invited 1 user.')).toBeVisible();

  await choosePassword(page, emptyServer.readMail(), CUSTOMER.password);
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/');
  await signInWithForm(page, CUSTOMER);
  await page.getByRole('tab', { name: 'Orders' }).click();

  await expect(page.getByRole('button', { name: /SO-7001.*Glucose syrup/ })).toBeVisible();
});
