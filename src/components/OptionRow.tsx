import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import type { SelectOption } from '../types/ui';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps extends Omit<SelectOption, 'value'> {
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a single-selection list. */
export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      feedback="highlight"
      onPress={() => void onPress()}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="row" color={isSelected ? 'accent' : 'text'}>
          {label}
        </Text>
        {!!description && <Text variant="caption">{description}</Text>}
      </View>
      {isSelected && <Icon name="checkmark" color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
