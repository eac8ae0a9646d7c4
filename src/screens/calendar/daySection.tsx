import type { ReactElement } from 'react';

import type { CardSection } from '../../components/CardList';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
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

export function buildDaySection(selection: DateSelectionProps): CardSection {
  const { eventsByDate, selectedDate } = selection;
  const eventRows = eventsByDate
    .get(selectedDate)
    ?.map((event) => <CalendarEventRow key={event.id} event={event} />);
  return {
    key: 'day',
    title: formatWeekdayDate(selectedDate, 'long'),
    rows: eventRows ?? [<EmptyDayRow key="empty" {...selection} />],
  };
}
