import { z } from 'zod';

import { t } from '../../i18n';

// Only the general shape is checked, so that no address the server accepts is refused here.
const email = z
  .string()
  .trim()
  .min(1, t('auth.emailRequired'))
  .regex(/^\S+@\S+$/, t('auth.emailInvalid'));

export const signInSchema = z.object({
  email,
  password: z.string().min(1, t('auth.passwordRequired')),
});

export const forgotPasswordSchema = z.object({ email });
