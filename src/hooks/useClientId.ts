import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

interface ClientIdState {
  clientId: string;
  /** Call it after a successful create, when the same form can create another record. */
  renewClientId: () => void;
}

/** The idempotency key of a create. It is the same for each retry, so the server stores one record. */
export function useClientId(): ClientIdState {
  const [clientId, setClientId] = useState(() => randomUUID());
  return { clientId, renewClientId: () => setClientId(randomUUID()) };
}
