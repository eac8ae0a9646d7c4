import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { OptionField } from '../../../components/OptionField';
import { FormField, FormTextField } from '../../../containers/FormField';
import { t } from '../../../i18n';
import type { OrderDetail } from '../../../types/orders';
import type { SelectOption } from '../../../types/ui';
import { MAX_LENGTHS } from '../forms/textRules';
import { DOCUMENT_KINDS, type DocumentInput, type DocumentValues } from './documentSchema';

interface DocumentFieldsProps {
  control: Control<DocumentInput, unknown, DocumentValues>;
  order: OrderDetail;
}

/** One option per distinct lot number of the order's shipments. */
function getLotOptions(order: OrderDetail): SelectOption[] {
  const options = new Map<string, SelectOption>();
  for (const { lotNumber, productName } of order.shipments.flatMap(({ lines }) => lines)) {
    if (lotNumber) {
      options.set(lotNumber, { value: lotNumber, label: lotNumber, description: productName });
    }
  }
  return [...options.values()];
}

export function DocumentFields({ control, order }: DocumentFieldsProps): ReactElement {
  const { field: kindField, fieldState } = useController({ control, name: 'kind' });
  const selectedKind = kindField.value;
  const lotOptions = getLotOptions(order);
  const hasDefaultTitle = selectedKind !== null && selectedKind !== 'other';

  return (
    <>
      <Field label={t('shipments.document.kind')} error={fieldState.error?.message}>
        <ChipRow isWrapping>
          {DOCUMENT_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`shipments.document.kinds.${kind}`)}
              isSelected={kind === selectedKind}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </ChipRow>
      </Field>
      {selectedKind === 'coa' && (
        <FormField
          control={control}
          name="lotNumber"
          render={(field) => (
            <OptionField
              {...field}
              label={t('shipments.document.lot')}
              placeholder={t('shipments.document.lotPlaceholder')}
              hint={lotOptions.length === 0 ? t('shipments.document.noLots') : undefined}
              isDisabled={lotOptions.length === 0}
              options={lotOptions}
              onClear={() => field.onChange('')}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('shipments.document.titleLabel')}
        placeholder={
          hasDefaultTitle ? t(`shipments.document.kinds.${selectedKind}`) : t('orderForm.optional')
        }
        maxLength={MAX_LENGTHS.title}
        returnKeyType="done"
      />
    </>
  );
}
