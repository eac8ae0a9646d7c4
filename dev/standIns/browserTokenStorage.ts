import type { AuthTokens, TokenStorage } from '../../src/adapters/tokenStorage';

const STORAGE_KEY = 'standIn.authTokens';

export const browserTokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as AuthTokens | null,
  save: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
