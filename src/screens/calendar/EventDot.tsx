import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { CalendarEvent } from '../../types/calendar';

const DOT_SIZE = 6;
export const EVENT_TYPES: CalendarEvent['type'][] = ['delivery', 'meeting'];
export const DOT_COLORS = { delivery: colors.accent, meeting: colors.amber };

export function EventDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
