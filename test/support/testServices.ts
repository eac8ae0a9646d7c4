import { createServices } from '../../src/services/createServices';
import type { PushMessage } from '../../src/services/push/pushGateway';
import type { Services } from '../../src/services/services';
import { saveUser } from '../../src/services/session/userStorage';
import type { Me } from '../../src/types/api';
import { createMemoryAdapters } from '../adapters';
import { stubApi, type StubRoutes } from './apiStub';
import { createCustomer, createTokens } from './factories';

export interface TestServicesOptions {
  /** Defaults to a customer. `null` is signed out. */
  user?: Me | null;
  routes?: StubRoutes;
  adapters?: ReturnType<typeof createMemoryAdapters>;
}

function createManualPushGateway() {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    register: jest.fn(async (_pushToken: string) => {}),
    unregister: jest.fn(async (_pushToken: string) => {}),
    onMessage(handler: (message: PushMessage) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (message: PushMessage) => handlers.forEach((handler) => handler(message)),
  };
}

/** Removes the retry delay, and the garbage collection timers that would outlive the test. */
export function removeQueryTimers({ queryClient }: Services) {
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...defaults.queries, retryDelay: 0, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });
}

/** The real services on in-memory adapters and a stubbed API, restored as after an app start. */
export async function createTestServices({
  user = createCustomer(),
  routes,
  adapters = createMemoryAdapters(),
}: TestServicesOptions = {}) {
  const pushGateway = createManualPushGateway();
  const services = createServices(adapters, () => pushGateway);
  removeQueryTimers(services);
  const api = stubApi(services.api, { 'GET /me': user, 'GET /health/live': null, ...routes });
  if (user) {
    await saveUser(user);
    await adapters.tokenStorage.save(createTokens());
  }
  await services.session.restore();
  return { services, adapters, api, pushGateway };
}
