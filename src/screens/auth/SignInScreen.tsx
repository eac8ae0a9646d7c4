import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useSession } from '../../hooks/session';
import { t } from '../../i18n';
import type { AuthScreenProps } from '../../types/navigation';
import { SignInForm } from './SignInForm';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { status, user } = useSession();

  return (
    <Screen background="surface">
      <View style={{ height: insets.top }} />
      <ScrollBody contentContainerStyle={styles.content}>
        <View style={styles.main}>
          <View style={styles.brand}>
            <Logo />
            <Text role="heading" variant="hero" style={styles.name}>
              {t('common.appName')}
            </Text>
            <Text color="textSecondary" align="center">
              {t(status === 'expired' ? 'auth.sessionExpired' : 'auth.tagline')}
            </Text>
          </View>
          <SignInForm
            initialEmail={user?.email ?? ''}
            onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })}
          />
        </View>
        <Text variant="caption" align="center">
          {t('auth.invitationNote')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  main: { flexGrow: 1, justifyContent: 'center', gap: 40 },
  brand: { alignItems: 'center', gap: spacing.sm },
  name: { marginTop: spacing.sm },
});
