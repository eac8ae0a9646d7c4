import type { ReactElement } from 'react';

import { Group } from '../../components/Card';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import type { OrderEvent } from '../../types/orders';
import { NoUpdatesPrompts } from './NoUpdatesPrompts';
import { UpdateRow } from './UpdateRow';
import { useDashboardNavigation } from './useDashboardNavigation';

export function LatestUpdates({ events }: { events: OrderEvent[] }): ReactElement {
  const navigation = useDashboardNavigation();
  const title = t('dashboard.updates.title');

  if (events.length === 0) {
    return (
      <Section title={title}>
        <NoUpdatesPrompts />
      </Section>
    );
  }
  return (
    <Section
      title={title}
      action={{
        label: t('dashboard.updates.allOrders'),
        // A new params object clears the list's filters.
        onPress: () => navigation.navigate('Orders', {}),
      }}
    >
      <Group>
        {events.map((event) => (
          <UpdateRow key={event.id} event={event} />
        ))}
      </Group>
    </Section>
  );
}
