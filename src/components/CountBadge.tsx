import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radii, spacing } from '../constants/theme';
import { formatBadgeCount } from '../utils/format';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tab" color="onAccent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
