import type { Page } from '@playwright/test';

import type { ControlClient } from './controlClient';

/** Creates an archived product with one technical file. It stays out of other tests' searches. */
export async function createProductWithFile(
  control: ControlClient,
  productFields: object = {},
  fileFields: object = {},
) {
  const product = await control.createRecord<{ name: string }>('catalog.factories.ProductFactory', {
    is_archived: true,
    ...productFields,
  });
  const file = await control.createRecord<{ file_name: string; size_bytes: number }>(
    'catalog.factories.TechFileFactory',
    { product, ...fileFields },
  );
  return { product, file };
}

/** Presses a button, and returns the file that the app hands to the viewer. */
export async function pressAndWaitForFile(page: Page, buttonName: string) {
  const openedFile = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return openedFile;
}

/** Drags the row with `text` to the left, and leaves the pointer down. */
export async function dragRowLeft(page: Page, text: string) {
  const row = page.getByRole('button', { name: new RegExp(`^${text}`) });
  await row.hover();
  const box = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - 130, box.y + box.height / 2, { steps: 10 });
}

/** Like `pressAndWaitForFile`, and also waits for the response to the history request. */
export async function downloadAndRecord(page: Page, buttonName: string) {
  const historyResponse = page.waitForResponse(
    (response) =>
      response.url().includes('/downloads') &&
      ['POST', 'PATCH'].includes(response.request().method()),
  );
  const openedFile = await pressAndWaitForFile(page, buttonName);
  await historyResponse;
  return openedFile;
}

/** Long values in each field of a product and its file. */
export function createLongProduct(control: ControlClient) {
  return createProductWithFile(
    control,
    {
      name: 'Pregelatinized Acetylated Distarch Adipate from Identity-Preserved Waxy Maize, Agglomerated for Cold-Process Dressings',
      form: 'Agglomerated powder',
      description: 'Disperses in cold water without lumps and withstands acid and shear. '.repeat(
        3,
      ),
      industries: ['Sauces', 'Dairy', 'Ready meals and food service concentrates'],
      applications: ['Thickener', 'Freeze-thaw stable', 'Mouthfeel in reduced-fat emulsions'],
      characteristics: {
        'Viscosity after 10 minutes at 25 °C (Brookfield RVT)': '18,000–24,000 mPa·s at 5% solids',
      },
    },
    {
      title: 'Allergen, GMO and irradiation statement for the European Union and South Korea',
      file_name: 'Allergen_GMO_and_irradiation_statement_EU_KR_revision_2027-01_시험성적서.pdf',
    },
  );
}
