import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import type { IconName } from '../types/ui';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FOREGROUND_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'onAccent',
  dangerSecondary: 'danger',
  text: 'accent',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof FOREGROUND_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Looks disabled but still calls `onPress`, which can then show the offline toast. */
  isDimmed?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isDimmed = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const looksDisabled = isDisabled || isDimmed;
  const color = looksDisabled ? 'textSecondary' : FOREGROUND_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => void onPress()}
      style={[
        styles.button,
        styles[variant],
        looksDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant={variant === 'text' ? 'bodyStrong' : 'row'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const outline = {
  backgroundColor: colors.surface,
  borderWidth: 1,
  borderColor: colors.borderStrong,
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: outline,
  danger: { backgroundColor: colors.danger },
  dangerSecondary: outline,
  text: { minHeight: sizes.touchTarget },
  disabled: { backgroundColor: colors.track, borderColor: colors.track },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
