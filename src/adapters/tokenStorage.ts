export interface AuthTokens {
  access: string;
  refresh: string;
}

/** Keeps the tokens of the current sign-in across restarts. Readable from a background task. */
export interface TokenStorage {
  load(): Promise<AuthTokens | null>;
  save(tokens: AuthTokens): Promise<void>;
  clear(): Promise<void>;
}
