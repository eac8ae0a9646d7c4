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
