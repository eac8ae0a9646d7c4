import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { t } from '../i18n';
import type { IconName } from '../types/ui';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends FieldProps {
  /** The selected value as display text. */
  value?: string | null;
  placeholder: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A field that opens a sheet or a picker. */
export function SelectField({
  value,
  placeholder,
  icon = 'chevron-down',
  isDisabled = false,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const isClearable = !!value && onClear !== undefined;
  return (
    <Field {...fieldProps}>
      <FieldBox hasError={!!fieldProps.error}>
        <Touchable
          aria-label={`${fieldProps.label}, ${value || placeholder}`}
          accessibilityHint={fieldProps.error}
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.control}
        >
          <Text color={value && !isDisabled ? 'text' : 'textSecondary'} style={styles.value}>
            {value || placeholder}
          </Text>
          {!isClearable && !isDisabled && <Icon name={icon} size={18} color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <View style={styles.clear}>
            <IconButton
              icon="close-circle"
              iconSize={18}
              color="controlBorder"
              accessibilityLabel={t('common.actions.clearField', { label: fieldProps.label })}
              onPress={onClear}
            />
          </View>
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  value: { flex: 1, fontSize: 16 },
  clear: { marginHorizontal: -spacing.md },
});
