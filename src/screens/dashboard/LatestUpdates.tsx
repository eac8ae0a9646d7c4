import type { ReactElement } from 'react';

import { Group } from '../../components/Card';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import type { Dashboard } from '../../services/api/dashboard';
import { NoUpdatesPrompts } from './NoUpdatesPrompts';
import { UpdateRow } from './UpdateRow';
import { useDashboardNavigation } from './useDashboardNavigation';

export function LatestUpdates({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useDashboardNavigation();
  const title = t('dashboard.updates.title');

  if (dashboard.latestChanges.length === 0) {
    return (
      <Section title={title}>
        <NoUpdatesPrompts dashboard={dashboard} />
      </Section>
    );
  }
  return (
    <Section
      title={title}
      action={{
        label: t('dashboard.updates.allOrders'),
        onPress: () => navigation.navigate('Orders'),
      }}
    >
      <Group>
        {dashboard.latestChanges.map((event) => (
          <UpdateRow key={event.id} event={event} />
        ))}
      </Group>
    </Section>
  );
}
