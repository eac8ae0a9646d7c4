import { z } from 'zod';

/** The lengths of the server's columns. */
export const MAX_LENGTHS = { reference: 60, title: 200, address: 300, note: 500 } as const;

/** Trims the text, and gives null for a blank one. */
export const optionalTextSchema = z.string().transform((text) => text.trim() || null);

/** For a PO number, a carrier reference or a lot number. */
export const referenceFieldProps = {
  maxLength: MAX_LENGTHS.reference,
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
