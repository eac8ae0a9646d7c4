import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { FormTextField } from '../../containers/FormField';
import { setServerErrors } from '../../containers/setServerErrors';
import { StackHeader } from '../../containers/StackHeader';
import { useIsOnline } from '../../hooks/connectivity';
import { useRequestPasswordReset } from '../../hooks/session';
import { t } from '../../i18n';
import type { AuthScreenProps } from '../../types/navigation';
import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { forgotPasswordSchema } from './schemas';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const isOnline = useIsOnline();
  const resetRequest = useRequestPasswordReset();
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: route.params.email },
  });
  const submitForm = form.handleSubmit(({ email }) =>
    resetRequest.submit(email, { onError: (error) => setServerErrors(form, error) }),
  );

  return (
    <Screen background="surface">
      <StackHeader title={t('auth.forgot.title')} />
      {resetRequest.isSuccess ? (
        <ScrollBody>
          <EmptyState
            icon="mail-unread-outline"
            title={t('auth.forgot.sentTitle')}
            hint={t('auth.forgot.sentHint', { email: resetRequest.variables })}
            action={{ label: t('auth.forgot.backToSignIn'), onPress: navigation.goBack }}
          />
        </ScrollBody>
      ) : (
        <ScrollBody contentContainerStyle={styles.form}>
          <View style={styles.introduction}>
            <Text variant="title">{t('auth.forgot.heading')}</Text>
            <Text color="textSecondary">{t('auth.forgot.hint')}</Text>
          </View>
          <FormTextField
            {...EMAIL_FIELD_PROPS}
            control={form.control}
            name="email"
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
          />
          <FieldError message={form.formState.errors.root?.message} />
          <Button
            label={t('auth.forgot.submit')}
            isBusy={resetRequest.isPending}
            isDimmed={!isOnline}
            onPress={submitForm}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl, padding: spacing.xl },
  introduction: { gap: spacing.sm },
});
