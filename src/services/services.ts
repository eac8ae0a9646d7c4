import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../adapters';
import type { ApiClient } from './api/client';
import type { ConnectivityMonitor } from './connectivity';
import type { ErrorReporter } from './errorReporter';
import type { PushGateway } from './push/pushGateway';
import type { QueryPersistence } from './query/queryPersistence';
import type { SessionService } from './session/sessionService';
import type { TokenManager } from './session/tokenManager';

export interface CoreServices {
  adapters: Adapters;
  api: ApiClient;
  tokenManager: TokenManager;
  session: SessionService;
  connectivity: ConnectivityMonitor;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
  reportError: ErrorReporter;
}

export interface Services extends CoreServices {
  pushGateway: PushGateway;
}

/**
 * Declares a long-lived service of a feature. The returned getter creates it on first use and
 * returns the same instance afterwards.
 */
export function defineService<Service extends object>(
  createService: (services: Services) => Service,
): (services: Services) => Service {
  const instances = new WeakMap<Services, Service>();
  return (services) => {
    const instance = instances.get(services) ?? createService(services);
    instances.set(services, instance);
    return instance;
  };
}
