import type { TextFieldProps } from '../../components/TextField';
import { t } from '../../i18n';

export const EMAIL_FIELD_PROPS: TextFieldProps = {
  label: t('auth.email'),
  placeholder: t('auth.emailPlaceholder'),
  variant: 'underlined',
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
};
