import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FieldError } from '../../../components/FieldError';
import { Section } from '../../../components/Section';
import { spacing } from '../../../constants/theme';
import { ProductPickerSheet } from '../../../containers/ProductPickerSheet';
import { t } from '../../../i18n';
import type { ProductSummary } from '../../../services/api/products';
import { showRemovedToast } from '../forms/showRemovedToast';
import { OrderLineCard } from './OrderLineCard';
import type { OrderInput, OrderValues } from './orderSchema';

interface OrderLinesSectionProps {
  form: UseFormReturn<OrderInput, unknown, OrderValues>;
  archivedProductIds: Set<string>;
}

export function OrderLinesSection({
  form: { control, getValues },
  archivedProductIds,
}: OrderLinesSectionProps): ReactElement {
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function addLine({ id, name, code }: ProductSummary): void {
    const line = { productId: id, productName: name, productCode: code, quantity: '' };
    append({ ...line, unit: 'kg' }, { shouldFocus: false });
  }

  function removeLine(index: number): void {
    const line = getValues(`lines.${index}`);
    remove(index);
    showRemovedToast(() => insert(index, line, { shouldFocus: false }));
  }

  return (
    <Section title={t('orderForm.items')}>
      <View style={styles.lines}>
        {fields.length === 0 && (
          <Card style={styles.empty}>
            <EmptyState
              isCompact
              icon="cube-outline"
              title={t('orderForm.emptyTitle')}
              hint={t('orderForm.emptyHint')}
            />
          </Card>
        )}
        {fields.map((line, index) => (
          <OrderLineCard
            key={line.id}
            control={control}
            index={index}
            line={line}
            isArchived={archivedProductIds.has(line.productId)}
            onRemove={() => removeLine(index)}
          />
        ))}
        <FieldError message={errors.lines?.root?.message ?? errors.lines?.message} />
        <Button
          variant="secondary"
          icon="add-circle-outline"
          label={t('orderForm.addProduct')}
          onPress={openPicker}
        />
      </View>
      <ProductPickerSheet
        isVisible={isPickerVisible}
        title={t('orderForm.addProduct')}
        onSelect={addLine}
        onClose={() => setIsPickerVisible(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md },
  empty: { padding: 0 },
});
