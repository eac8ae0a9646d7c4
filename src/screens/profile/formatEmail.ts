const ZERO_WIDTH_SPACE = '\u200B';

/** Lets an address that is too long for one line wrap before its domain. For display only. */
export function formatEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
