import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radii } from '../constants/theme';
import { formatShortMonth, type DateInput } from '../utils/dates';
import { Text } from './Text';

/** The month above the day, at the size of an IconBadge. */
export function DateBadge({ date }: { date: DateInput }): ReactElement {
  return (
    <View style={styles.badge}>
      <Text
        variant="tab"
        color="accent"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.month}
      >
        {formatShortMonth(date)}
      </Text>
      <Text
        variant="header"
        isTabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.day}
      >
        {dayjs(date).date()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    alignItems: 'center',
    paddingTop: 5,
    paddingBottom: 3,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  month: { textTransform: 'uppercase' },
  day: { lineHeight: 20 },
});
