import { useState, type ReactElement } from 'react';

import type { SelectOption } from '../types/ui';
import { SelectField, type SelectFieldProps } from './SelectField';
import { SelectSheet } from './SelectSheet';

export interface OptionFieldProps<Value extends string> extends Omit<
  SelectFieldProps,
  'value' | 'onPress'
> {
  options: readonly SelectOption<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
}

/** A SelectField with its own SelectSheet. */
export function OptionField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
