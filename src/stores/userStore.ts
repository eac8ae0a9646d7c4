import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const resetCallbacks: (() => void)[] = [];
const restoreCallbacks: (() => Promise<void> | void)[] = [];

function registerReset<State>(store: StoreApi<State>, initialState: State): void {
  resetCallbacks.push(() => store.setState(initialState, true));
}

/** Creates an in-memory store that returns to `initialState` when the user's data is wiped. */
export function createUserStore<State extends object>(
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  registerReset(store, initialState);
  return store;
}

/**
 * Like `createUserStore`, and survives a restart. Call it at module scope, so that it is restored
 * before the first screen renders. The state must be JSON; change `name` when its shape changes.
 */
export function createPersistedUserStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `store:${name}`,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  registerReset(store, initialState);
  restoreCallbacks.push(store.persist.rehydrate);
  return store;
}

export async function restoreUserStores(): Promise<void> {
  await Promise.all(restoreCallbacks.map(async (restore) => restore()));
}

export function resetUserStores(): void {
  resetCallbacks.forEach((reset) => reset());
}
