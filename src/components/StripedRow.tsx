import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, tones, type Tone } from '../constants/theme';
import { Pill, type PillProps } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface StripedRowProps {
  title: string;
  pill: PillProps;
  summary?: string;
  /** Bottom left. */
  caption?: string;
  /** Bottom right, in bold. */
  highlight?: string;
  highlightTone?: Tone;
  onPress: () => void;
}

/** The list row of an order or an inquiry. */
export function StripedRow({
  title,
  pill,
  summary,
  caption,
  highlight,
  highlightTone,
  onPress,
}: StripedRowProps): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <Touchable feedback="highlight" onPress={() => void onPress()} style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: tones[pill.tone].foreground }]} />
      <View style={styles.content}>
        <View style={isStacked ? styles.stack : styles.line}>
          <Text variant="row" numberOfLines={isStacked ? 4 : 2} style={!isStacked && styles.title}>
            {title}
          </Text>
          <Pill {...pill} />
        </View>
        {!!summary && (
          <Text numberOfLines={isStacked ? 2 : 1} style={styles.summary}>
            {summary}
          </Text>
        )}
        <View style={[styles.line, styles.footer]}>
          <Text variant="caption" style={styles.caption}>
            {caption}
          </Text>
          {!!highlight && (
            <Text variant="captionStrong" tone={highlightTone}>
              {highlight}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stripe: { width: 4 },
  content: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  stack: { gap: spacing.xs },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flex: 1 },
  summary: { fontSize: 14 },
  caption: { flexShrink: 1 },
});
