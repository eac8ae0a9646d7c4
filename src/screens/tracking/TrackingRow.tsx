import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';

interface TrackingRowProps {
  badge: ReactNode;
  title: string;
  caption?: string;
}

export function TrackingRow({ badge, title, caption }: TrackingRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      {badge}
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        {!!caption && <Text variant="caption">{caption}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
