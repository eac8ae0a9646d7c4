import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

import { APP_URL } from './environment';

interface NetworkState {
  isOffline: boolean;
  sockets: Set<WebSocketRoute>;
}

const networkStates = new WeakMap<BrowserContext, NetworkState>();

/** Chromium's offline emulation leaves sockets open, so they are proxied here to be dropped. */
export async function installNetworkControl(context: BrowserContext) {
  const state: NetworkState = { isOffline: false, sockets: new Set() };
  networkStates.set(context, state);
  await context.routeWebSocket(/.*/, async (socket) => {
    if (state.isOffline) {
      await socket.close();
      return;
    }
    state.sockets.add(socket).add(socket.connectToServer());
  });
  // Without this API, NetInfo follows the online and offline events that the emulation fires.
  await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'connection'));
}

function getNetworkState(page: Page) {
  return networkStates.get(page.context())!;
}

/** Closes the page's open sockets, as a lost connection does. The app may reconnect at once. */
export async function dropSockets(page: Page) {
  const { sockets } = getNetworkState(page);
  const openSockets = [...sockets];
  sockets.clear();
  await Promise.all(openSockets.map((socket) => socket.close()));
}

/** Airplane mode. The app's own files still load, so `page.reload()` is a restart while offline. */
export async function goOffline(page: Page) {
  getNetworkState(page).isOffline = true;
  // Chromium treats a document that a route supplied as public, and keeps it from loopback hosts.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await dropSockets(page);
}

export async function goOnline(page: Page) {
  getNetworkState(page).isOffline = false;
  await page.context().setOffline(false);
  await page.unroute(`${APP_URL}/**`);
}
