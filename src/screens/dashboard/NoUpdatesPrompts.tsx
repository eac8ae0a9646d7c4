import type { ReactElement } from 'react';

import { Group } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import type { Dashboard } from '../../services/api/dashboard';
import { useDashboardNavigation } from './useDashboardNavigation';

export function NoUpdatesPrompts({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useDashboardNavigation();

  if (dashboard.openOrderCount > 0) {
    return (
      <Group>
        <ListRow
          left={<IconBadge icon="notifications-outline" tone="neutral" />}
          title={t('dashboard.updates.emptyTitle')}
          subtitle={t('dashboard.updates.emptyHint')}
          onPress={() => navigation.navigate('Orders', { filter: 'open' })}
        />
      </Group>
    );
  }
  return (
    <Group>
      <ListRow
        left={<IconBadge icon="cube-outline" />}
        title={t('dashboard.updates.noOrdersTitle')}
        subtitle={t('dashboard.updates.noOrdersHint')}
        onPress={() => navigation.navigate('Products')}
      />
      {dashboard.openInquiryCount === 0 && (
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
