import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { Me } from '../../types/api';

const USER_KEY = 'session:user';

// The fields that decide the first screen. The rest is replaced by the next GET /me.
const storedUserSchema = z.object({ id: z.string(), name: z.string(), role: z.string() });

/** Resolves with the owner of the data on this device, or null when the entry is absent or corrupt. */
export async function loadUser(): Promise<Me | null> {
  const json = await AsyncStorage.getItem(USER_KEY);
  try {
    const user: unknown = JSON.parse(json ?? 'null');
    return storedUserSchema.safeParse(user).success ? (user as Me) : null;
  } catch {
    return null;
  }
}

export async function saveUser(user: Me): Promise<void> {
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}
