import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { t } from '../../i18n';
import { formatMonthYear } from '../../utils/dates';
import { DOT_COLORS, EVENT_TYPES, EventDot } from './EventDot';
import { MonthGrid } from './MonthGrid';
import { getDateInAdjacentMonth } from './months';
import type { DateSelectionProps } from './types';

const SWIPE_DISTANCE = 32;
const SCROLL_DISTANCE = 16;

export function MonthPanel(selection: DateSelectionProps): ReactElement {
  const { selectedDate, onSelectDate } = selection;

  function changeMonth(monthOffset: 1 | -1): void {
    onSelectDate(getDateInAdjacentMonth(selectedDate, monthOffset));
  }

  // The grid's `enableSwipeMonths` has no effect together with `customHeader`.
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) changeMonth(translationX < 0 ? 1 : -1);
    });

  return (
    <Panel variant="toolbar" style={styles.panel}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.month}
        >
          {formatMonthYear(selectedDate)}
        </Text>
        <IconButton
          icon="chevron-back"
          color="accent"
          iconSize={22}
          accessibilityLabel={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          color="accent"
          iconSize={22}
          accessibilityLabel={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <MonthGrid {...selection} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.legend}>
        {EVENT_TYPES.map((type) => (
          <View key={type} style={styles.legendItem}>
            <EventDot color={DOT_COLORS[type]} />
            <Text variant="caption">{t(`calendar.types.${type}`)}</Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // No gutter, so that seven days of 44 points fit a 320-point screen.
  panel: { paddingHorizontal: 0, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.gutter,
    paddingRight: spacing.md,
  },
  month: { flex: 1 },
  legend: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: sizes.gutter },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
