import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

interface BubbleProps extends ViewProps {
  isOwn?: boolean;
}

export function Bubble({ isOwn = false, style, ...viewProps }: BubbleProps): ReactElement {
  return <View {...viewProps} style={[styles.bubble, isOwn ? styles.own : styles.other, style]} />;
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.bubble,
  },
  own: {
    borderBottomRightRadius: radii.bubbleTail,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  other: {
    borderBottomLeftRadius: radii.bubbleTail,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
