import { z } from 'zod';

const claimsSchema = z.object({ iat: z.number(), exp: z.number() });

/** Returns a JWT's issue and expiry times in milliseconds, or zeros when it is malformed. */
export function getTokenTimes(token: string): { issuedAt: number; expiresAt: number } {
  const payload = (token.split('.')[1] ?? '').replaceAll('-', '+').replaceAll('_', '/');
  try {
    const { iat, exp } = claimsSchema.parse(JSON.parse(atob(payload)));
    return { issuedAt: iat * 1000, expiresAt: exp * 1000 };
  } catch {
    return { issuedAt: 0, expiresAt: 0 };
  }
}
