import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import type { OrderEvent } from '../../../types/orders';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { describeOrderEvent } from '../../../utils/orderEvents';

interface HistoryRowProps {
  event: OrderEvent;
  isNewest: boolean;
  isOldest: boolean;
}

export function HistoryRow({ event, isNewest, isOldest }: HistoryRowProps): ReactElement {
  const { title, detail } = describeOrderEvent(event, 'history');
  return (
    <View accessible testID="history-event" style={[styles.row, isNewest && styles.newestRow]}>
      <View style={styles.timeline}>
        <View style={[styles.lineAbove, !isNewest && styles.line]} />
        <View style={[styles.dot, isNewest && styles.newestDot]} />
        <View style={[styles.lineBelow, !isOldest && styles.line]} />
      </View>
      <View style={[styles.texts, isOldest && styles.oldestTexts]}>
        <Text variant="bodyStrong">{title}</Text>
        {!!detail && (
          <Text variant="caption" color="text">
            {detail}
          </Text>
        )}
        <Text variant="caption">{joinDetails(formatDateTime(event.at), event.actor?.name)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: sizes.rowPadding },
  newestRow: { paddingTop: spacing.sm },
  timeline: { width: 20, alignItems: 'center' },
  lineAbove: { height: 13 },
  lineBelow: { flex: 1 },
  line: { width: 2, backgroundColor: colors.border },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.controlBorder,
  },
  newestDot: {
    borderColor: colors.accent,
    backgroundColor: colors.accent,
    outlineWidth: 4,
    outlineStyle: 'solid',
    outlineColor: colors.accentTint,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.sm },
  oldestTexts: { paddingBottom: spacing.lg },
});
