import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../containers/TabHeader';
import { t } from '../../i18n';

export function ConversationListScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title={t('common.navigation.chat')} />
    </Screen>
  );
}
