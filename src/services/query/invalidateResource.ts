import type { QueryClient } from '@tanstack/react-query';

import type { Resource } from '../../types/api';
import { QUERY_ROOTS, type QueryRoot } from './queryRoots';

const AFFECTED_ROOTS: Record<Resource, readonly QueryRoot[]> = {
  order: ['orders', 'shipments', 'dashboard', 'calendar', 'downloads'],
  inquiry: ['inquiries', 'dashboard'],
  chat: ['conversations', 'dashboard'],
  meeting: ['meetings', 'calendar', 'dashboard'],
  account: QUERY_ROOTS,
};

/** Marks stale every query that can show `resource`, and refetches the mounted ones. */
export function invalidateResource(queryClient: QueryClient, resource: Resource): void {
  // A newer server can send a resource that this version does not know.
  const roots = resource in AFFECTED_ROOTS ? AFFECTED_ROOTS[resource] : [];
  roots.forEach((root) => void queryClient.invalidateQueries({ queryKey: [root] }));
}

/** For changes that may have been missed. A request in flight continues, so no screen loads twice. */
export function invalidateAllResources(queryClient: QueryClient): void {
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}
