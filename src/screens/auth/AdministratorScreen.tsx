import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices } from '../../context/ServicesContext';
import { useCurrentUser } from '../../hooks/me';
import { useSignOut } from '../../hooks/session';
import { t } from '../../i18n';

export function AdministratorScreen(): ReactElement {
  const { adapters, reportError } = useServices();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const portalUrl = `${adapters.apiUrl}/admin/`;

  return (
    <Screen>
      <Header title={t('common.appName')} subtitle={user.email} />
      <ScrollBody>
        <EmptyState
          icon="desktop-outline"
          title={t('auth.administrator.title')}
          hint={t('auth.administrator.hint', { url: portalUrl })}
          action={{
            label: t('auth.administrator.openPortal'),
            onPress: () => void openURL(portalUrl).catch(reportError),
          }}
        />
      </ScrollBody>
      <ActionBar>
        <Button variant="dangerSecondary" label={t('auth.signOut')} onPress={signOut} />
      </ActionBar>
    </Screen>
  );
}
