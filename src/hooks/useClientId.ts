import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that gives the idempotency key of a create. The same `recordKey` gets the same
 * `clientId` on each retry, so the server stores one record for it.
 */
export function useClientId(): (recordKey: string) => string {
  const [clientIdByRecordKey] = useState(() => new Map<string, string>());
  return function getClientId(recordKey) {
    const clientId = clientIdByRecordKey.get(recordKey) ?? randomUUID();
    clientIdByRecordKey.set(recordKey, clientId);
    return clientId;
  };
}
