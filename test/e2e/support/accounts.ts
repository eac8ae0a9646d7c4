import accounts from '../../../dev/accounts.json';

export interface Credentials {
  email: string;
  password: string;
}

/** A key of dev/accounts.json, or a user that the test created. */
export type Account = keyof typeof accounts | Credentials;

export function getCredentials(account: Account): Credentials {
  const { email, password } = typeof account === 'string' ? accounts[account] : account;
  return { email, password };
}
