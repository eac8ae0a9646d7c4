/** The first element of every query key that holds server data. Only these queries are persisted. */
export const QUERY_ROOTS = [
  'me',
  'dashboard',
  'calendar',
  'orders',
  'shipments',
  'meetings',
  'products',
  'bookmarks',
  'downloads',
  'inquiries',
  'conversations',
  'chat',
  'deletionRequests',
] as const;

export type QueryRoot = (typeof QUERY_ROOTS)[number];
