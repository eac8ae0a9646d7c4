import type { ReactElement } from 'react';

import { DateField } from '../../../containers/DateField';
import { FormField, FormTextField } from '../../../containers/FormField';
import { t } from '../../../i18n';
import type { OrderLine } from '../../../types/orders';
import { formatUnit } from '../../../utils/format';
import { QuantityRow } from '../forms/QuantityRow';
import { referenceFieldProps } from '../forms/textRules';
import type { ShipmentControl } from './shipmentSchema';

interface LotFieldsProps {
  control: ShipmentControl;
  /** The lot's index in the form's `lines`. */
  index: number;
  lotName: string;
  unit: OrderLine['unit'];
}

export function LotFields({ control, index, lotName, unit }: LotFieldsProps): ReactElement {
  return (
    <>
      <QuantityRow
        control={control}
        name={`lines.${index}.quantity`}
        lineName={lotName}
        unitLabel={formatUnit(unit)}
      >
        <FormTextField
          {...referenceFieldProps}
          control={control}
          name={`lines.${index}.lotNumber`}
          label={t('shipments.lotNumber')}
          aria-label={t('shipments.lotNumberFor', { name: lotName })}
          placeholder={t('orderForm.optional')}
        />
      </QuantityRow>
      <FormField
        control={control}
        name={`lines.${index}.bestBefore`}
        render={(field) => (
          <DateField
            {...field}
            label={t('shipments.bestBefore')}
            placeholder={t('orderForm.optional')}
            onClear={() => field.onChange(null)}
          />
        )}
      />
    </>
  );
}
