import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, opacities, radii, sizes, type ColorName } from '../constants/theme';
import type { IconName } from '../types/ui';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const FOREGROUND_COLORS = {
  plain: 'text',
  tinted: 'accent',
  surface: 'accent',
  muted: 'text',
  filled: 'onAccent',
} as const;

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `tinted` and `surface` are rounded squares; `muted` and `filled` are circles. */
  variant?: keyof typeof FOREGROUND_COLORS;
  color?: ColorName;
  iconSize?: number;
  badgeCount?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Looks disabled but still calls `onPress`, which can then show the offline toast. */
  isDimmed?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = FOREGROUND_COLORS[variant],
  iconSize = variant === 'plain' ? 24 : 22,
  badgeCount = 0,
  isBusy = false,
  isDisabled = false,
  isDimmed = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => void onPress()}
    >
      <View style={[styles.button, styles[variant], (isDisabled || isDimmed) && styles.dimmed]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={icon} size={iconSize} color={color} />
        )}
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { backgroundColor: colors.transparent },
  tinted: { borderRadius: radii.control, backgroundColor: colors.accentTint },
  surface: { borderRadius: radii.control, backgroundColor: colors.surface },
  muted: { borderRadius: radii.pill, backgroundColor: colors.page },
  filled: { borderRadius: radii.pill, backgroundColor: colors.accent },
  dimmed: { opacity: opacities.disabled },
  badge: { position: 'absolute', top: 2, right: 0, borderWidth: 2, borderColor: colors.surface },
});
