import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../constants/theme';
import { t } from '../i18n';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

export interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  /** A button beside the field. */
  right?: ReactNode;
}

export function SearchField({ right, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Icon name="search" size={18} color="textSecondary" />
        <BareTextInput
          {...inputProps}
          role="searchbox"
          aria-label={inputProps.placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          maxLength={MAX_QUERY_LENGTH}
          style={styles.input}
        />
        {inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            color="controlBorder"
            accessibilityLabel={t('common.actions.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  input: { paddingVertical: spacing.sm },
});
