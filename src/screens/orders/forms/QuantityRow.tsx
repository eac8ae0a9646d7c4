import type { ReactElement, ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import { FieldRow } from './FieldRow';

interface QuantityRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Tells a screen reader which line the quantity belongs to. */
  lineName: string;
  unitLabel?: string;
  /** The field beside the quantity. */
  children: ReactNode;
}

/** A quantity and a second field. The quantity's error spans both. */
export function QuantityRow<Values extends FieldValues, Output>({
  control,
  name,
  lineName,
  unitLabel,
  children,
}: QuantityRowProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={styles.container}>
      <FieldRow>
        <TextField
          ref={ref}
          label={t('orderForm.quantity.label')}
          aria-label={t('orderForm.quantity.labelFor', { name: lineName })}
          inputMode="decimal"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={error?.message}
          isErrorHidden
          right={!!unitLabel && <Text color="textSecondary">{unitLabel}</Text>}
        />
        {children}
      </FieldRow>
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
