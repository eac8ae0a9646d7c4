import type { ReactElement } from 'react';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/connectivity';
import { t } from '../../../i18n';
import { checkOnline } from '../../../services/networkToasts';
import type { OrderDetail } from '../../../types/orders';
import { isOrderOpen } from '../../../utils/orders';
import { useFormSheet } from '../useFormSheet';
import { EtaSheet } from './EtaSheet';
import { StatusSheet } from './StatusSheet';

/** The sheets stay mounted for a closed order, because it can close while one is visible. */
export function ManagerActions({ order }: { order: OrderDetail }): ReactElement {
  const isOnline = useIsOnline();
  const etaSheet = useFormSheet();
  const statusSheet = useFormSheet();

  return (
    <>
      {isOrderOpen(order) && (
        <ActionBar>
          <Button
            variant="secondary"
            label={t('orders.etaSheet.title')}
            isDimmed={!isOnline}
            onPress={() => checkOnline() && etaSheet.open()}
          />
          <Button
            label={t('orders.statusSheet.title')}
            isDimmed={!isOnline}
            onPress={() => checkOnline() && statusSheet.open()}
          />
        </ActionBar>
      )}
      <EtaSheet
        key={`eta-${etaSheet.key}`}
        order={order}
        isVisible={etaSheet.isVisible}
        onClose={etaSheet.close}
      />
      <StatusSheet
        key={`status-${statusSheet.key}`}
        order={order}
        isVisible={statusSheet.isVisible}
        onClose={statusSheet.close}
      />
    </>
  );
}
