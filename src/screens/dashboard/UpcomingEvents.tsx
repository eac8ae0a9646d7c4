import type { ReactElement } from 'react';

import { Group } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { CalendarEventRow } from '../../containers/CalendarEventRow';
import { t } from '../../i18n';
import type { CalendarEvent } from '../../types/calendar';
import { getEventDates } from '../../utils/calendarEvents';
import { isPastDate } from '../../utils/orders';
import { useDashboardNavigation } from './useDashboardNavigation';

/** A meeting that began on an earlier day is dated today. */
function getUpcomingDate(event: CalendarEvent): string | undefined {
  const dates = getEventDates(event);
  return dates.find((date) => !isPastDate(date)) ?? dates[0];
}

export function UpcomingEvents({ events }: { events: CalendarEvent[] }): ReactElement {
  const navigation = useDashboardNavigation();
  return (
    <Section
      title={t('dashboard.upcoming.title')}
      action={{
        label: t('common.navigation.calendar'),
        onPress: () => navigation.navigate('Calendar'),
      }}
    >
      <Group>
        {events.map((event) => (
          <CalendarEventRow key={event.id} event={event} date={getUpcomingDate(event)} />
        ))}
        {events.length === 0 && (
          <ListRow
            left={<IconBadge icon="calendar-outline" tone="neutral" />}
            title={t('dashboard.upcoming.emptyTitle')}
            subtitle={t('dashboard.upcoming.emptyHint')}
            onPress={() => navigation.navigate('Chat')}
          />
        )}
      </Group>
    </Section>
  );
}
