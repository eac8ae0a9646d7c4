import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import type { IconName } from '../types/ui';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A plain leading icon. Use `left` for an IconBadge or an Avatar. */
  icon?: IconName;
  left?: ReactNode;
  /** Non-interactive trailing content, inside the pressable area. */
  right?: ReactNode;
  /** A trailing control, outside the pressable area so that screen readers reach it. */
  control?: ReactNode;
  /** Further content below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  left,
  right,
  control,
  children,
  onPress,
  hasChevron = !!onPress && !right && !control,
  isDestructive = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accent'} /> : left}
      <View style={styles.texts}>
        <Text variant="row" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        {children}
      </View>
      {right}
      {hasChevron && <Icon name="chevron-forward" size={18} color="controlBorder" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          aria-label={accessibilityLabel}
          onPress={() => void onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {!!control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
});
