import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import type { IconName } from '../types/ui';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROLES = { single: 'radio', multiple: 'checkbox', menu: 'button' } as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `menu` opens a sheet and shows a chevron; the others select the chip itself. */
  kind?: keyof typeof ROLES;
  isSelected?: boolean;
  count?: number;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  kind = 'single',
  isSelected = false,
  count,
  trailingIcon = kind === 'menu' ? 'chevron-down' : undefined,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={ROLES[kind]}
      aria-label={accessibilityLabel}
      aria-checked={kind === 'menu' ? undefined : isSelected}
      onPress={() => void onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
          {count !== undefined && (
            <Text variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'}>
              {` ${count}`}
            </Text>
          )}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto further lines. By default the row scrolls and extends over its parent's gutters. */
  isWrapping?: boolean;
}

export function ChipRow({ children, isWrapping = false }: ChipRowProps): ReactElement {
  if (isWrapping) return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 288, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  scrollContent: { paddingHorizontal: sizes.gutter },
});
