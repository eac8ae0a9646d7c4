import type { AuthTokens, TokenStorage } from '../../src/adapters/tokenStorage';

export function createMemoryTokenStorage(initialTokens: AuthTokens | null = null): TokenStorage {
  let storedTokens = initialTokens;
  return {
    load: async () => storedTokens,
    async save(tokens) {
      storedTokens = tokens;
    },
    async clear() {
      storedTokens = null;
    },
  };
}
