import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';
import { t } from '../../../i18n';
import type { OrderStatus } from '../../../types/orders';
import { getStatusLabel, OPEN_STATUSES } from '../../../utils/orders';

const STEPS: OrderStatus[] = [...OPEN_STATUSES, 'delivered'];

export function StatusProgress({ status }: { status: OrderStatus }): ReactElement {
  const step = STEPS.indexOf(status) + 1;
  const backgroundColor = status === 'delivered' ? colors.success : colors.accent;
  return (
    <View
      accessible
      role="img"
      aria-label={t('orders.detail.progress', {
        step,
        stepCount: STEPS.length,
        status: getStatusLabel(status),
      })}
      style={styles.track}
    >
      {STEPS.map((stepStatus, index) => (
        <View key={stepStatus} style={[styles.segment, index < step && { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
});
