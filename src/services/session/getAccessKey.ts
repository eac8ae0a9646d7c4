import type { Me } from '../../types/api';

/** Equal for two sign-ins that may see the same data. */
export function getAccessKey(user: Me): string {
  return [user.id, user.role, user.company?.id].join();
}
