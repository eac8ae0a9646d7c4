import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { Card, Group } from './Card';

const ROW_KEYS = [0, 1, 2, 3];

export type SkeletonVariant = 'cards' | 'rows' | 'detail' | 'thread' | 'map';

function Bar({ width, height = 12 }: { width: DimensionValue; height?: number }): ReactElement {
  return <View style={[styles.bar, { width, height }]} />;
}

function TextLines(): ReactElement {
  return (
    <View style={styles.lines}>
      <Bar width="70%" />
      <Bar width="40%" />
    </View>
  );
}

/** Static placeholder shapes for content that is loading. */
export function Skeleton({ variant }: { variant: SkeletonVariant }): ReactElement {
  if (variant === 'thread') {
    return (
      <View style={styles.thread}>
        {ROW_KEYS.map((key) => (
          <Card key={key} style={[styles.bubble, key % 2 === 1 && styles.ownBubble]}>
            <TextLines />
          </Card>
        ))}
      </View>
    );
  }

  if (variant === 'map') {
    return (
      <>
        <View style={styles.map} />
        <Card style={styles.card}>
          <Bar width={44} height={44} />
          <TextLines />
        </Card>
      </>
    );
  }

  if (variant === 'cards') {
    return (
      <View style={styles.stack}>
        {ROW_KEYS.map((key) => (
          <Card key={key} style={styles.card}>
            <Bar width={44} height={44} />
            <TextLines />
          </Card>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.stack}>
      {variant === 'detail' && (
        <Card style={styles.stack}>
          <Bar width="30%" />
          <Bar width="65%" height={24} />
          <Bar width="90%" />
        </Card>
      )}
      <Group>
        {ROW_KEYS.map((key) => (
          <View key={key} style={styles.row}>
            <TextLines />
            <Bar width={72} height={20} />
          </View>
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thread: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
  map: { flexGrow: 1, borderRadius: radii.card, backgroundColor: colors.border },
  bubble: { width: '70%', flexDirection: 'row' },
  ownBubble: { alignSelf: 'flex-end' },
  row: { flexDirection: 'row', padding: spacing.lg },
  lines: { flex: 1, gap: spacing.md },
  bar: { borderRadius: radii.pill, backgroundColor: colors.border },
});
