import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { connect, createServer, type AddressInfo } from 'node:net';
import type { Page, Route } from '@playwright/test';

import { API_URL } from './environment';

const FORWARDED_BYTE_COUNT = 256 * 1024;

async function routeNextPost(page: Page, apiPath: string, handle: (route: Route) => Promise<void>) {
  let isHandled = false;
  await page.route(API_URL + apiPath, (route) => {
    if (isHandled || route.request().method() !== 'POST') return route.fallback();
    isHandled = true;
    return handle(route);
  });
}

/** Lets the next POST to `apiPath` reach the server, and drops its response. */
export function dropNextResponse(page: Page, apiPath: string) {
  return routeNextPost(page, apiPath, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
}

/**
 * Sends the next POST to `apiPath` through a proxy that closes both connections after 256 KB.
 * Chromium's offline emulation does not interrupt an upload in flight.
 */
export async function cutNextUpload(page: Page, apiPath: string) {
  const { hostname, port } = new URL(API_URL);
  const proxy = createServer((client) => {
    const upstream = connect(Number(port), hostname);
    client.on('data', (chunk) => {
      if (client.bytesRead <= FORWARDED_BYTE_COUNT) return void upstream.write(chunk);
      upstream.end();
      client.resetAndDestroy();
    });
  });
  page.once('close', () => proxy.close());
  await once(proxy.listen(0, hostname), 'listening');
  const url = `http://${hostname}:${(proxy.address() as AddressInfo).port}${apiPath}`;
  await routeNextPost(page, apiPath, (route) => route.continue({ url }));
}

/**
 * Answers GET requests to `apiPath` with the first half of the server's response, through a proxy
 * that keeps the connection open. The result closes it, as the loss of the network does.
 */
export async function stallDownloads(page: Page, apiPath: string) {
  const proxy = createHttpServer(async (request, response) => {
    const { authorization = '', origin = '' } = request.headers;
    const upstream = await page.request.get(API_URL + apiPath, {
      headers: { authorization, origin },
    });
    const body = await upstream.body();
    response.writeHead(upstream.status(), upstream.headers());
    response.write(body.subarray(0, body.length / 2));
  });
  const { hostname } = new URL(API_URL);
  page.once('close', () => proxy.close());
  await once(proxy.listen(0, hostname), 'listening');
  const url = `http://${hostname}:${(proxy.address() as AddressInfo).port}${apiPath}`;
  await page.route(API_URL + apiPath, (route) => route.continue({ url }));
  return () => proxy.closeAllConnections();
}
