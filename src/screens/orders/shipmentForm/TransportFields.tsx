import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { DateField } from '../../../containers/DateField';
import { FormField, FormTextField } from '../../../containers/FormField';
import { t } from '../../../i18n';
import { FieldCard } from '../forms/FieldCard';
import { MAX_LENGTHS, referenceFieldProps } from '../forms/textRules';
import { CoordinateFields } from './CoordinateFields';
import { MODES, type ShipmentControl } from './shipmentSchema';

export function TransportFields({ control }: { control: ShipmentControl }): ReactElement {
  const { field: modeField } = useController({ control, name: 'mode' });
  return (
    <FieldCard title={t('shipments.transport')}>
      <SegmentedControl
        options={MODES.map((mode) => ({ value: mode, label: t(`shipments.mode.${mode}`) }))}
        value={modeField.value}
        onChange={modeField.onChange}
      />
      <FormTextField
        {...referenceFieldProps}
        control={control}
        name="carrierRef"
        label={t('shipments.carrierRef')}
        placeholder={t(`shipments.carrierRefPlaceholder.${modeField.value}`)}
      />
      <FormField
        control={control}
        name="eta"
        render={(field) => (
          <DateField {...field} label={t('shipments.eta')} onClear={() => field.onChange(null)} />
        )}
      />
      <FormTextField
        control={control}
        name="destination.name"
        label={t('shipments.destination')}
        placeholder={t('shipments.destinationPlaceholder')}
        maxLength={MAX_LENGTHS.address}
      />
      <CoordinateFields control={control} />
    </FieldCard>
  );
}
