import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

export function KeyValueRow({ label, value }: { label: string; value: string }): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <View accessible style={[styles.container, !isStacked && styles.row]}>
      <Text color="textSecondary" style={!isStacked && styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" style={!isStacked && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: sizes.rowPadding },
  row: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
