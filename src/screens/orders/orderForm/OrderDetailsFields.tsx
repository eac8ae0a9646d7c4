import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { DateField } from '../../../containers/DateField';
import { FormField, FormTextField } from '../../../containers/FormField';
import { t } from '../../../i18n';
import { FieldCard } from '../forms/FieldCard';
import { MAX_LENGTHS, referenceFieldProps } from '../forms/textRules';
import type { OrderInput, OrderValues } from './orderSchema';

interface OrderDetailsFieldsProps {
  form: UseFormReturn<OrderInput, unknown, OrderValues>;
  previousPoNumber?: string | null;
}

export function OrderDetailsFields({
  form: { control, setFocus },
  previousPoNumber,
}: OrderDetailsFieldsProps): ReactElement {
  return (
    <FieldCard title={t('orderForm.details')}>
      <FormTextField
        {...referenceFieldProps}
        control={control}
        name="poNumber"
        label={t('orderForm.poNumber')}
        placeholder={t('orderForm.optional')}
        hint={previousPoNumber ? t('orderForm.previousPoNumber', { number: previousPoNumber }) : ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('shipTo')}
      />
      <FormTextField
        control={control}
        name="shipTo"
        label={t('orderForm.shipTo')}
        placeholder={t('orderForm.optional')}
        maxLength={MAX_LENGTHS.address}
        autoComplete="street-address"
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="requestedDate"
        render={(field) => (
          <DateField
            {...field}
            label={t('orderForm.requestedDate')}
            placeholder={t('orderForm.optional')}
            minimumDate={new Date()}
            onClear={() => field.onChange(null)}
          />
        )}
      />
    </FieldCard>
  );
}
