import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { sizes } from '../../constants/theme';
import { CalendarEventRow } from '../../containers/CalendarEventRow';
import { t } from '../../i18n';
import { formatWeekdayDate } from '../../utils/dates';
import type { DateSelectionProps } from './types';

/** Leads to the next loaded day that has events, when there is one. */
function EmptyDayRow({
  eventsByDate,
  selectedDate,
  onSelectDate,
}: DateSelectionProps): ReactElement {
  const [nextDate] = [...eventsByDate.keys()].filter((date) => date > selectedDate).sort();
  return (
    <ListRow
      left={<IconBadge icon="calendar-outline" tone="neutral" />}
      title={t('calendar.emptyDay.title')}
      subtitle={
        nextDate
          ? t('calendar.emptyDay.next', { date: formatWeekdayDate(nextDate, 'long') })
          : t('calendar.emptyDay.hint')
      }
      onPress={nextDate ? () => onSelectDate(nextDate) : undefined}
    />
  );
}

export function DayEvents(selection: DateSelectionProps): ReactElement {
  const events = selection.eventsByDate.get(selection.selectedDate);
  return (
    <View style={styles.container}>
      <Section title={formatWeekdayDate(selection.selectedDate, 'long')}>
        <Group>
          {events?.map((event) => (
            <CalendarEventRow key={event.id} event={event} />
          ))}
          {!events && <EmptyDayRow {...selection} />}
        </Group>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: sizes.gutter },
});
