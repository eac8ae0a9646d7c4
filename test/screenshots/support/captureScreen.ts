import path from 'node:path';
import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/scripts/paths';
import { findAccessibilityViolations } from '../../e2e/support';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

// The default viewport is last, so that the test continues at that size.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

// React Native animates in JavaScript here, which Playwright can neither finish nor observe.
const ANIMATION_DURATION_MS = 400;

/** Writes screenshots/<name>-<width>.png at both sizes, and fails on a serious axe finding. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${viewport.width}.png`) });
  }
  expect.soft(await findAccessibilityViolations(page), `axe findings on ${name}`).toEqual([]);
}
