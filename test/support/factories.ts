import type { AuthTokens } from '../../src/adapters/tokenStorage';
import type { CursorPage, Me, Notification } from '../../src/types/api';

export function createCustomer(overrides: Partial<Me> = {}): Me {
  return {
    id: 'customer-1',
    email: 'dana@bakery.example',
    name: 'Dana Whitfield',
    role: 'customer',
    company: { id: 'company-1', name: 'Northgate Bakery' },
    manager: { id: 'manager-1', name: 'Marco Bellini', email: 'marco@millrace.example' },
    managedCompanies: [],
    notifyOrders: true,
    notifyInquiries: true,
    ...overrides,
  };
}

export function createManager(overrides: Partial<Me> = {}): Me {
  return createCustomer({
    id: 'manager-1',
    email: 'marco@millrace.example',
    name: 'Marco Bellini',
    role: 'manager',
    company: null,
    manager: null,
    managedCompanies: [{ id: 'company-1', name: 'Northgate Bakery' }],
    ...overrides,
  });
}

/** Unsigned JWTs. A negative `lifetimeSeconds` gives an expired access token. */
export function createTokens(name = 'initial', lifetimeSeconds = 900): AuthTokens {
  const iat = Math.floor(Date.now() / 1000);
  const claims = JSON.stringify({ iat, exp: iat + lifetimeSeconds });
  return {
    access: `header.${Buffer.from(claims).toString('base64url')}.${name}`,
    refresh: `${name}-refresh`,
  };
}

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    title: 'Order SO-1042 is in production',
    body: 'Expected on 14 March',
    resource: 'order',
    resourceId: 'order-1',
    createdAt: '2027-03-01T09:00:00Z',
    ...overrides,
  };
}

export function createPage<Item>(
  results: Item[],
  nextCursor: string | null = null,
): CursorPage<Item> {
  return { results, nextCursor };
}
