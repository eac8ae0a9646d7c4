import type { BrowserContext } from '@playwright/test';

import { API_URL } from './environment';

// Chromium logs each refused or dropped call itself. The app handles those, but a 500 is a defect.
function isHandledNetworkFailure(text: string, url: string) {
  const isApiFailure = text.startsWith('Failed to load resource') && url.startsWith(API_URL);
  return (isApiFailure && !text.includes('status of 500')) || text.startsWith('WebSocket');
}

/** Appends the context's uncaught exceptions and console errors to `errors`. */
export function collectBrowserErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => {
    errors.push(webError.error().stack ?? webError.error().message);
  });
  context.on('console', (message) => {
    const { url } = message.location();
    if (message.type() === 'error' && !isHandledNetworkFailure(message.text(), url)) {
      errors.push(`${message.text()} (${url})`);
    }
  });
}
