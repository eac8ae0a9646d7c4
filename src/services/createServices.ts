import type { Adapters } from '../adapters';
import { refreshTokens } from './api/auth';
import { createApiClient, type ApiClient } from './api/client';
import { probeServer } from './api/health';
import { createConnectivityMonitor } from './connectivity';
import { createErrorReporter } from './errorReporter';
import type { PushGateway } from './push/pushGateway';
import { createSocketPushGateway } from './push/socketPushGateway';
import { createQueryClient } from './query/queryClient';
import { createQueryPersistence } from './query/queryPersistence';
import type { CoreServices, Services } from './services';
import { createSessionService, type SessionService } from './session/sessionService';
import { createTokenManager } from './session/tokenManager';

/** Wires the services together. Starts no request, socket or timer. */
export function createServices(
  adapters: Adapters,
  createPushGateway: (services: CoreServices) => PushGateway = createSocketPushGateway,
): Services {
  const reportError = createErrorReporter(adapters.crashReporter);
  const queryClient = createQueryClient(reportError);
  const queryPersistence = createQueryPersistence(queryClient, reportError);
  const connectivity = createConnectivityMonitor(() => probeServer(api));
  const tokenManager = createTokenManager({
    storage: adapters.tokenStorage,
    requestTokens: (refreshToken) => refreshTokens(api, refreshToken),
    onRefreshRejected: () => session.expire(),
  });
  const api: ApiClient = createApiClient({
    apiUrl: adapters.apiUrl,
    tokenManager,
    onConnectionFailure: connectivity.checkServer,
  });
  const session: SessionService = createSessionService({
    adapters,
    api,
    tokenManager,
    queryPersistence,
    reportError,
  });

  const coreServices: CoreServices = {
    adapters,
    api,
    tokenManager,
    session,
    connectivity,
    queryClient,
    queryPersistence,
    reportError,
  };
  return { ...coreServices, pushGateway: createPushGateway(coreServices) };
}
