import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../types/ui';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<BareTextInputProps, 'style'> {
  variant?: 'boxed' | 'underlined';
  icon?: IconName;
  /** Shown after the text, such as a unit or a button. */
  right?: ReactNode;
  /** Only marks the border, for a narrow field whose parent shows the message. */
  isErrorHidden?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  variant,
  icon,
  right,
  isErrorHidden = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={isErrorHidden ? undefined : error}
    >
      <FieldBox variant={variant} isFocused={isFocused} hasError={!!error}>
        {icon && <Icon name={icon} color={isFocused ? 'accent' : 'textSecondary'} />}
        <BareTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
        />
        {right}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 128, maxHeight: 220, lineHeight: 22, textAlignVertical: 'top' },
});
