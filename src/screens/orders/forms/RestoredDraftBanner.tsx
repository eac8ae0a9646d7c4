import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { confirmDiscard } from '../../../containers/useDiscardGuard';
import { t } from '../../../i18n';

export function RestoredDraftBanner({ onStartOver }: { onStartOver: () => void }): ReactElement {
  async function confirmStartOver(): Promise<void> {
    if (await confirmDiscard()) onStartOver();
  }

  return (
    <Banner
      icon="create-outline"
      tone="blue"
      message={t('orderForm.draftRestored')}
      action={{ label: t('orderForm.startOver'), onPress: confirmStartOver }}
    />
  );
}
