import type { ReactElement } from 'react';

import { useOrders } from '../../hooks/orders';
import { t } from '../../i18n';
import { ShortcutRow } from './ShortcutRow';

export function ReceivedOrdersShortcut({ onPress }: { onPress: () => void }): ReactElement | null {
  const { data: orders, hasNextPage } = useOrders({ status: ['received'] });
  if (!orders?.length) return null;

  const messageKey = hasNextPage ? 'manyOrdersToConfirm' : 'ordersToConfirm';
  return (
    <ShortcutRow
      icon="cube-outline"
      label={t(`inquiries.inbox.${messageKey}`, { count: orders.length })}
      onPress={onPress}
    />
  );
}
