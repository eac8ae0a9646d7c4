import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '../components/TextField';

interface BindingProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Binds any control that takes `value`, `onChange` and `error` to a react-hook-form field. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  render,
}: BindingProps<Values, Name, Output> & {
  render: (binding: FieldBinding<FieldPathValue<Values, Name>>) => ReactElement;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return render({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}

/** A TextField bound to a react-hook-form field. `form.setFocus(name)` focuses it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: BindingProps<Values, FieldPath<Values>, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
