/** @jest-environment node */
import { createMemoryAdapters } from '../../../test/adapters';
import { CREDENTIALS, setUpFakeApi, type Fault } from '../../../test/fakes/fakeApi';
import { waitUntil } from '../../../test/support/waitUntil';
import { useSessionStore } from '../../stores/session';
import { createServices } from '../createServices';
import { fetchMe } from './me';

const fakeApi = setUpFakeApi();

async function createSignedInServices() {
  const services = createServices({ ...createMemoryAdapters(), apiUrl: fakeApi.getUrl() });
  services.api.defaults.proxy = false;
  await services.session.signIn(CREDENTIALS);
  return services;
}

test('repeats an array parameter', async () => {
  const { api } = await createSignedInServices();

  await api.get('/me', { params: { status: ['shipped', 'delivered'] } });

  expect(await fakeApi.countRequests('GET /me?status=shipped&status=delivered')).toBe(1);
});

test.each<[Fault, object]>([
  [{ drop: true }, { kind: 'unreachable' }],
  [{ status: 503 }, { kind: 'server', status: 503 }],
  [{ status: 429 }, { kind: 'refused', status: 429, body: { code: 'injected_fault' } }],
])('maps the fault %j to %j', async (fault, expectedError) => {
  const { api } = await createSignedInServices();
  await fakeApi.setFaults({ '/me': fault });

  await expect(fetchMe(api)).rejects.toMatchObject(expectedError);
});

test('maps a response slower than the timeout to a timeout error', async () => {
  const { api } = await createSignedInServices();
  await fakeApi.setFaults({ '/me': { delayMs: 5_000 } });

  await expect(api.get('/me', { timeout: 50 })).rejects.toMatchObject({ kind: 'timeout' });
});

test('refreshes once for ten parallel 401 responses', async () => {
  const { api } = await createSignedInServices();
  await fakeApi.revokeTokens('access');

  await Promise.all(Array.from({ length: 10 }, () => fetchMe(api)));

  expect(await fakeApi.countRequests('POST /auth/refresh')).toBe(1);
});

test('repeats a request only once when the new token is refused too', async () => {
  const { api } = await createSignedInServices();
  await fakeApi.setFaults({ '/me': { status: 401 } });

  await expect(fetchMe(api)).rejects.toMatchObject({ kind: 'refused', status: 401 });
});

test('does not refresh for a wrong password', async () => {
  const { session } = await createSignedInServices();

  await session.signIn({ ...CREDENTIALS, password: 'wrong' }).catch(() => {});

  expect(await fakeApi.countRequests('POST /auth/refresh')).toBe(0);
});

test('expires the session when the refresh is rejected', async () => {
  const { api } = await createSignedInServices();
  await fakeApi.revokeTokens('access', 'refresh');

  await fetchMe(api).catch(() => {});

  expect(useSessionStore.getState().status).toBe('expired');
});

test.each<Fault>([{ drop: true }, { status: 503 }, { status: 429 }])(
  'recovers from a refresh that failed with %j',
  async (fault) => {
    const { api } = await createSignedInServices();
    await fakeApi.revokeTokens('access');
    await fakeApi.setFaults({ '/auth/refresh': fault });
    await fetchMe(api).catch(() => {});
    await fakeApi.setFaults({});

    const user = await fetchMe(api);

    expect(user.email).toBe(CREDENTIALS.email);
  },
);

test('drops a response that arrives after sign-out', async () => {
  const { api, session } = await createSignedInServices();
  await fakeApi.setFaults({ '/me': { delayMs: 500 } });
  const response = fetchMe(api);

  await session.signOut();

  await expect(response).rejects.toMatchObject({ kind: 'cancelled' });
});

test('stores no tokens from a refresh that completes after sign-out', async () => {
  const { adapters, api, session } = await createSignedInServices();
  await fakeApi.revokeTokens('access');
  await fakeApi.setFaults({ '/auth/refresh': { delayMs: 500 } });
  const response = fetchMe(api).catch(() => {});
  await waitUntil(async () => expect(await fakeApi.countRequests('POST /auth/refresh')).toBe(1));

  await session.signOut();
  await response;

  expect(await adapters.tokenStorage.load()).toBeNull();
});
