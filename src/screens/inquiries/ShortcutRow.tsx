import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';
import type { IconName, LabeledAction } from '../../types/ui';

/** A full-width link above a list, visible in each of the list's states. */
export function ShortcutRow({
  icon,
  label,
  onPress,
}: LabeledAction & { icon: IconName }): ReactElement {
  return (
    <Touchable onPress={() => void onPress()} style={styles.row}>
      <Icon name={icon} color="accent" />
      <Text variant="bodyStrong" color="accent" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    backgroundColor: colors.accentTint,
  },
  label: { flex: 1 },
});
