import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useOrders } from '../../hooks/orders';
import { t } from '../../i18n';

export function OrdersToConfirmBanner({ onPress }: { onPress: () => void }): ReactElement | null {
  const { data: orders, hasNextPage } = useOrders({ status: ['received'] });
  if (!orders?.length) return null;

  const messageKey = hasNextPage ? 'manyOrdersToConfirm' : 'ordersToConfirm';
  return (
    <Banner
      icon="cube-outline"
      tone="blue"
      message={t(`inquiries.inbox.${messageKey}`, { count: orders.length })}
      action={{ label: t('inquiries.inbox.reviewOrders'), onPress }}
    />
  );
}
