import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, COMPACT_MAX_FONT_SCALE, radii, type ColorName } from '../../constants/theme';
import { t } from '../../i18n';
import { formatWeekdayDate } from '../../utils/dates';
import { EventDot } from './EventDot';

export const DAY_CELL_HEIGHT = 46;
const CIRCLE_SIZE = 42;

export type DayMarking = NonNullable<CalendarProps['markedDates']>[string];

interface DayCellProps {
  date?: DateData;
  state?: string;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

function getNumberColor(isSelected: boolean, isToday: boolean): ColorName {
  if (isSelected) return 'onAccent';
  return isToday ? 'accent' : 'text';
}

/** The `dayComponent` of the month grid. */
export function DayCell({ date, state, marking, onPress }: DayCellProps): ReactElement | null {
  if (!date) return null;
  const isSelected = marking?.selected ?? false;
  const isToday = state === 'today';
  const labelParts = [
    isToday && t('common.dates.today'),
    formatWeekdayDate(date.dateString, 'long'),
    marking?.accessibilityLabel,
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isSelected || isToday ? 'row' : 'body'}
          color={getNumberColor(isSelected, isToday)}
          isTabular
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.number}
        >
          {date.day}
        </Text>
        <View style={styles.dots}>
          {marking?.dots?.map(({ key, color }) => (
            <EventDot key={key} color={isSelected ? colors.onAccent : color} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { height: DAY_CELL_HEIGHT, alignSelf: 'stretch', alignItems: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
  number: { fontSize: 16 },
  // Inside the circle, so that the dots are far closer to their own number than to the next week's.
  dots: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 3 },
});
