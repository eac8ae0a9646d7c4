import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../containers/StackHeader';
import { t } from '../../i18n';

export function ShipmentFormScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title={t('common.navigation.orders')} />
    </Screen>
  );
}
