import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../containers/StackHeader';
import { TabHeader } from '../../containers/TabHeader';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';

export function CalendarScreen(): ReactElement {
  const RoleHeader = useCurrentUser().role === 'manager' ? TabHeader : StackHeader;
  return (
    <Screen>
      <RoleHeader title={t('common.navigation.calendar')} />
    </Screen>
  );
}
