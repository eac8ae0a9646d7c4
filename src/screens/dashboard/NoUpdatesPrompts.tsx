import type { ReactElement } from 'react';

import { Group } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { useInquiries } from '../../hooks/inquiries';
import { useOrders } from '../../hooks/orders';
import { t } from '../../i18n';
import { useDashboardNavigation } from './useDashboardNavigation';

/** Reads the lists, because the Dashboard's counts leave out closed orders and inquiries. */
export function NoUpdatesPrompts(): ReactElement {
  const navigation = useDashboardNavigation();
  const orders = useOrders();
  const inquiries = useInquiries({});
  if (orders.isLoading || inquiries.isLoading) return <LoadingState />;

  return (
    <Group>
      {orders.data?.length === 0 ? (
        <ListRow
          left={<IconBadge icon="cube-outline" />}
          title={t('dashboard.updates.noOrdersTitle')}
          subtitle={t('dashboard.updates.noOrdersHint')}
          onPress={() => navigation.navigate('Products')}
        />
      ) : (
        <ListRow
          left={<IconBadge icon="notifications-outline" tone="neutral" />}
          title={t('dashboard.updates.emptyTitle')}
          subtitle={t('dashboard.updates.emptyHint')}
          onPress={() => navigation.navigate('Orders', {})}
        />
      )}
      {inquiries.data?.length === 0 && (
        <ListRow
          left={<IconBadge icon="help-circle-outline" tone="orange" />}
          title={t('dashboard.updates.noInquiriesTitle')}
          subtitle={t('dashboard.updates.noInquiriesHint')}
          onPress={() => navigation.navigate('NewInquiry', { type: 'qa' })}
        />
      )}
    </Group>
  );
}
