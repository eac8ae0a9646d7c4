import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, sizes, spacing } from '../constants/theme';

interface PanelProps extends ViewProps {
  /** `toolbar` holds a list's search field and filters; `hero` opens a detail screen. */
  variant?: 'hero' | 'toolbar';
}

/** A full-width white area below the header. */
export function Panel({ variant = 'hero', style, ...viewProps }: PanelProps): ReactElement {
  return <View {...viewProps} style={[styles.panel, styles[variant], style]} />;
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: sizes.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hero: { gap: spacing.sm, paddingVertical: spacing.lg },
  toolbar: { gap: spacing.xs, paddingVertical: spacing.sm },
});
