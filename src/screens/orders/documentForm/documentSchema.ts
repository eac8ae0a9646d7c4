import { z } from 'zod';

import type { PickedFile } from '../../../adapters/filePicker';
import { t } from '../../../i18n';

export const DOCUMENT_KINDS = [
  'coa',
  'invoice',
  'packing_list',
  'bill_of_lading',
  'other',
] as const;

export const documentSchema = z
  .object({
    file: z
      .custom<PickedFile | null>()
      .pipe(z.custom<PickedFile>(Boolean, t('shipments.document.fileRequired'))),
    kind: z
      .enum(DOCUMENT_KINDS)
      .nullable()
      .pipe(z.enum(DOCUMENT_KINDS, t('shipments.document.kindRequired'))),
    title: z.string().trim(),
    lotNumber: z.string(),
  })
  // Only a certificate of analysis names a lot.
  .transform((values) => (values.kind === 'coa' ? values : { ...values, lotNumber: '' }));

export type DocumentInput = z.input<typeof documentSchema>;
export type DocumentValues = z.output<typeof documentSchema>;

export const EMPTY_DOCUMENT: DocumentInput = { file: null, kind: null, title: '', lotNumber: '' };
