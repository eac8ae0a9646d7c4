import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Text } from '../../components/Text';
import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { t } from '../../i18n';
import type { CalendarEvent } from '../../types/calendar';
import { formatMonthYear, formatWeekdayInitial } from '../../utils/dates';
import { DAY_CELL_HEIGHT, DayCell, type DayMarking } from './DayCell';
import { DOT_COLORS, EVENT_TYPES } from './EventDot';
import { getMonthStart } from './months';
import type { DateSelectionProps } from './types';

const MAX_WEEK_COUNT = 6;
const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const THEME = { calendarBackground: colors.surface, weekVerticalMargin: 0 };

/** Returns 0 for Sunday, as the grid and dayjs count. expo-localization counts from 1. */
function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 1) - 1;
}

function createMarking(events: CalendarEvent[]): DayMarking {
  const typeCounts = EVENT_TYPES.map((type) => ({
    type,
    count: events.filter((event) => event.type === type).length,
  })).filter(({ count }) => count > 0);
  return {
    dots: typeCounts.map(({ type }) => ({ key: type, color: DOT_COLORS[type] })),
    accessibilityLabel: typeCounts
      .map(({ type, count }) => t(`calendar.counts.${type}`, { count }))
      .join(', '),
  };
}

/** Hidden from screen readers, because each day's label names its weekday. */
function WeekdayHeader({ firstDay }: { firstDay: number }): ReactElement {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_OFFSETS.map((offset) => (
        <Text
          key={offset}
          variant="label"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {formatWeekdayInitial(
            dayjs()
              .day(firstDay + offset)
              .toDate(),
          )}
        </Text>
      ))}
    </View>
  );
}

export function MonthGrid({
  eventsByDate,
  selectedDate,
  onSelectDate,
}: DateSelectionProps): ReactElement {
  const markedDates = Object.fromEntries(
    [...eventsByDate].map(([date, events]) => [date, createMarking(events)]),
  );
  markedDates[selectedDate] = { ...markedDates[selectedDate], selected: true };

  return (
    <View role="radiogroup" aria-label={formatMonthYear(selectedDate)}>
      <Calendar
        initialDate={getMonthStart(selectedDate)}
        firstDay={getFirstWeekday()}
        hideExtraDays
        markedDates={markedDates}
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        theme={THEME}
        style={styles.calendar}
      />
    </View>
  );
}

const WEEKDAY_HEADER_HEIGHT = spacing.xl;

const styles = StyleSheet.create({
  // The height of the longest month, so that the content below stays in place between months.
  calendar: {
    height: WEEKDAY_HEADER_HEIGHT + MAX_WEEK_COUNT * DAY_CELL_HEIGHT,
    paddingLeft: 6,
    paddingRight: 6,
  },
  weekdays: { height: WEEKDAY_HEADER_HEIGHT, flexDirection: 'row' },
  weekday: { flex: 1 },
});
