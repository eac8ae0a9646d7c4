import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The idempotency key of a create. It is the same for each retry, so the server stores one record. */
export function useClientId(): string {
  const [clientId] = useState(() => randomUUID());
  return clientId;
}
