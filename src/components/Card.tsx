import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes } from '../constants/theme';

/** A white rounded surface with padding, for free-form content. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.item, styles.first, styles.last, styles.padded, style]} />
  );
}

interface GroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  /** Whether a hairline separates this row from the next. */
  hasDivider?: boolean;
}

/** One row's share of a group's surface, so that a virtualized list can render rows separately. */
export function GroupItem({
  children,
  isFirst,
  isLast,
  hasDivider = true,
}: GroupItemProps): ReactElement {
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        !isLast && !hasDivider && styles.undivided,
      ]}
    >
      {children}
    </View>
  );
}

/** A card whose direct children are rows separated by hairlines. */
export function Group({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  undivided: { borderBottomWidth: 0 },
  padded: { padding: sizes.rowPadding },
});
