import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Group } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { colors } from '../../constants/theme';
import { confirmAndSubmit } from '../../containers/confirmAndSubmit';
import { useCreateDeletionRequest, useOpenDeletionRequest } from '../../hooks/deletionRequests';
import { useSignOut } from '../../hooks/session';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { showConfirmDialog } from '../../utils/dialog';
import { showSuccessToast } from '../../utils/toast';

function DeletionRequestRow(): ReactElement {
  const { data: openRequest } = useOpenDeletionRequest();
  const createRequest = useCreateDeletionRequest();

  const dialog = {
    title: t('profile.deletion.confirmTitle'),
    message: t('profile.deletion.confirmMessage'),
    confirmLabel: t('profile.deletion.confirm'),
    isDestructive: true,
  };

  if (openRequest) {
    return (
      <ListRow
        icon="hourglass-outline"
        title={t('profile.deletion.requested')}
        subtitle={t('profile.deletion.requestedHint', { date: formatDate(openRequest.createdAt) })}
      />
    );
  }
  return (
    <ListRow
      icon="trash-outline"
      title={t('profile.deletion.request')}
      right={createRequest.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      onPress={() =>
        confirmAndSubmit(createRequest, dialog, () => showSuccessToast(t('profile.deletion.sent')))
      }
    />
  );
}

export function AccountSection(): ReactElement {
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await showConfirmDialog({
      title: t('profile.signOut.confirmTitle'),
      message: t('profile.signOut.confirmMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) signOut();
  }

  return (
    <Section title={t('profile.account.title')}>
      <Group>
        <DeletionRequestRow />
        <ListRow
          icon="log-out-outline"
          title={t('auth.signOut')}
          isDestructive
          hasChevron={false}
          onPress={confirmSignOut}
        />
      </Group>
    </Section>
  );
}
