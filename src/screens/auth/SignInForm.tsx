import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../constants/theme';
import { FormTextField } from '../../containers/FormField';
import { setServerErrors } from '../../containers/setServerErrors';
import { useIsOnline } from '../../hooks/connectivity';
import { useSignIn } from '../../hooks/session';
import { t } from '../../i18n';
import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { signInSchema } from './schemas';

interface SignInFormProps {
  initialEmail: string;
  onForgotPassword: (email: string) => void;
}

export function SignInForm({ initialEmail, onForgotPassword }: SignInFormProps): ReactElement {
  const isOnline = useIsOnline();
  const signIn = useSignIn();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const submitForm = form.handleSubmit((credentials) =>
    signIn.submit(credentials, { onError: (error) => setServerErrors(form, error) }),
  );

  return (
    <View style={styles.form}>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        variant="underlined"
        icon="lock-closed-outline"
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
        right={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            iconSize={20}
            color="textSecondary"
            accessibilityLabel={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <View style={styles.actions}>
        <FieldError message={form.formState.errors.root?.message} />
        <Button
          label={t('auth.signIn')}
          isBusy={signIn.isPending}
          isDimmed={!isOnline}
          onPress={submitForm}
        />
        <Button
          variant="text"
          label={t('auth.forgot.link')}
          onPress={() => onForgotPassword(form.getValues('email'))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl },
  actions: { gap: spacing.md },
});
