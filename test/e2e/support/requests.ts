import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** An exact API path such as '/orders', or a pattern for it. The query string is ignored. */
type ApiPath = string | RegExp;

const SERVICE_UNAVAILABLE = {
  status: 503,
  code: 'service_unavailable',
  message: 'The server is unavailable. Try again in a moment.',
};

function createUrlMatcher(apiPath: ApiPath) {
  return ({ origin, pathname }: URL) =>
    origin === API_URL &&
    (typeof apiPath === 'string' ? pathname === apiPath : apiPath.test(pathname));
}

/** Leaves matching requests pending, for loading and busy states, until the result is called. */
export async function holdRequests(page: Page, apiPath: ApiPath) {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(createUrlMatcher(apiPath), async (route) => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}

/** Answers matching requests with an API error until the result is called. */
export async function failRequests(page: Page, apiPath: ApiPath, error = SERVICE_UNAVAILABLE) {
  const { status, ...json } = error;
  const urlMatcher = createUrlMatcher(apiPath);
  await page.route(urlMatcher, (route) => route.fulfill({ status, json }));
  return () => page.unroute(urlMatcher);
}
