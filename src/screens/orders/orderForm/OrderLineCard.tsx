import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { OptionField } from '../../../components/OptionField';
import { colors, spacing } from '../../../constants/theme';
import { FormField } from '../../../containers/FormField';
import { t } from '../../../i18n';
import { formatUnit } from '../../../utils/format';
import { LineHeading } from '../forms/LineHeading';
import { QuantityRow } from '../forms/QuantityRow';
import { RemoveButton } from '../forms/RemoveButton';
import { UNITS, type OrderControl, type OrderInput } from './orderSchema';

interface OrderLineCardProps {
  control: OrderControl;
  index: number;
  line: OrderInput['lines'][number];
  isArchived: boolean;
  onRemove: () => void;
}

export function OrderLineCard({
  control,
  index,
  line: { productName, productCode },
  isArchived,
  onRemove,
}: OrderLineCardProps): ReactElement {
  // The server reports a product that was archived after the form opened.
  const { fieldState } = useController({ control, name: `lines.${index}.productId` });
  const isUnavailable = isArchived || fieldState.invalid;

  return (
    <Card style={[styles.card, isUnavailable && styles.unavailable]}>
      <LineHeading
        title={productName}
        subtitle={productCode}
        control={
          <RemoveButton
            accessibilityLabel={t('orderForm.removeLine', { name: productName })}
            onPress={onRemove}
          />
        }
      />
      {isUnavailable ? (
        <FieldError message={t('orderForm.archived')} />
      ) : (
        <QuantityRow control={control} name={`lines.${index}.quantity`} lineName={productName}>
          <FormField
            control={control}
            name={`lines.${index}.unit`}
            render={(field) => (
              <OptionField
                {...field}
                label={t('orderForm.unit')}
                placeholder={t('orderForm.unit')}
                options={UNITS.map((unit) => ({ value: unit, label: formatUnit(unit) }))}
              />
            )}
          />
        </QuantityRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  unavailable: { borderColor: colors.danger },
});
