import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createMemoryAdapters } from '../../../test/adapters';
import { NETWORK_ERROR, NO_RESPONSE } from '../../../test/support/apiStub';
import { createCustomer, createTokens } from '../../../test/support/factories';
import { createTestServices } from '../../../test/support/testServices';
import { flushPromises } from '../../../test/support/waitUntil';
import { useSessionStore } from '../../stores/session';
import { createPersistedUserStore } from '../../stores/userStore';
import type { Me } from '../../types/api';

const useDraftStore = createPersistedUserStore('draft', { body: '' });

async function createServicesWithUserData() {
  const context = await createTestServices({
    routes: { 'POST /auth/login': createTokens('second'), 'POST /auth/logout': NO_RESPONSE },
  });
  const { services, adapters, api } = context;
  services.queryClient.setQueryData(['orders'], ['private order']);
  useDraftStore.setState({ body: 'private draft' });
  await adapters.fileStore.writeTextFile('invoice.pdf', 'private file');

  async function getUserData() {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return {
      orders: services.queryClient.getQueryData(['orders']),
      draft: useDraftStore.getState().body,
      fileCount: adapters.fileStore.files.size,
      isInStorage: JSON.stringify(storedEntries).includes('private'),
    };
  }

  async function signInAfterExpiry(user: Me) {
    await services.session.expire();
    api.setRoutes({ 'GET /me': user });
    await services.session.signIn({ email: user.email, password: 'password' });
  }

  return { ...context, getUserData, signInAfterExpiry };
}

const NO_USER_DATA = { orders: undefined, draft: '', fileCount: 0, isInStorage: false };

test('restores the user without a response from the server', async () => {
  await createTestServices({ routes: { 'GET /me': NO_RESPONSE } });

  expect(useSessionStore.getState()).toEqual({ status: 'signedIn', user: createCustomer() });
});

test('restores a persisted user store', async () => {
  await AsyncStorage.setItem('store:draft', '{"state":{"body":"saved"},"version":0}');

  await createTestServices();

  expect(useDraftStore.getState().body).toBe('saved');
});

test('discards tokens whose stored user is corrupt', async () => {
  const adapters = createMemoryAdapters();
  await adapters.tokenStorage.save(createTokens());
  await AsyncStorage.setItem('session:user', '{');

  await createTestServices({ user: null, adapters });

  expect(await adapters.tokenStorage.load()).toBeNull();
});

test('wipes the device on sign-out without waiting for the server', async () => {
  const { services, getUserData } = await createServicesWithUserData();

  await services.session.signOut();

  expect(await getUserData()).toEqual(NO_USER_DATA);
});

test('revokes the refresh token on sign-out', async () => {
  const { services, api } = await createServicesWithUserData();

  await services.session.signOut();

  expect(api.getRequests('POST /auth/logout')[0]?.body).toEqual({ refresh: 'initial-refresh' });
});

test('repeats the revocation of an offline sign-out on reconnection', async () => {
  const { services, api } = await createTestServices({
    routes: { 'POST /auth/logout': NETWORK_ERROR },
  });
  onlineManager.setOnline(false);
  await services.session.signOut();
  await flushPromises();
  api.setRoutes({ 'POST /auth/logout': null });

  onlineManager.setOnline(true);
  await flushPromises();

  expect(api.getRequests('POST /auth/logout')[1]?.body).toEqual({ refresh: 'initial-refresh' });
});

test('keeps the data when the same user signs in after expiry', async () => {
  const { getUserData, signInAfterExpiry } = await createServicesWithUserData();

  await signInAfterExpiry(createCustomer());

  expect(await getUserData()).toEqual({
    orders: ['private order'],
    draft: 'private draft',
    fileCount: 1,
    isInStorage: true,
  });
});

test.each<Partial<Me>>([
  { id: 'customer-2' },
  { role: 'manager' },
  { company: { id: 'company-2', name: 'Harbor Dairy' } },
])('wipes the device when the next sign-in has %j', async (difference) => {
  const { getUserData, signInAfterExpiry } = await createServicesWithUserData();

  await signInAfterExpiry(createCustomer(difference));

  expect(await getUserData()).toEqual(NO_USER_DATA);
});
