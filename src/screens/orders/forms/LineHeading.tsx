import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';

interface LineHeadingProps {
  title: string;
  subtitle?: string;
  isSecondary?: boolean;
  control?: ReactNode;
}

/** The first row of an editable line. `control` reaches into the card's padding. */
export function LineHeading({
  title,
  subtitle,
  isSecondary = false,
  control,
}: LineHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant={isSecondary ? 'bodyStrong' : 'row'}>{title}</Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      <View style={styles.control}>{control}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  control: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
