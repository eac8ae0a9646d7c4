import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../../components/Section';
import { spacing } from '../../../constants/theme';
import { t } from '../../../i18n';
import { showRemovedToast } from '../forms/showRemovedToast';
import { ShipmentItemCard } from './ShipmentItemCard';
import { getRemainingQuantity, type ShipmentTarget } from './shipmentQuantities';
import { createLotInput, type ShipmentInput, type ShipmentValues } from './shipmentSchema';

interface ShipmentItemsSectionProps {
  form: UseFormReturn<ShipmentInput, unknown, ShipmentValues>;
  target: ShipmentTarget;
}

export function ShipmentItemsSection({
  form: { control, getValues },
  target,
}: ShipmentItemsSectionProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const indexedLots = fields.map((field, index) => ({ ...field, index }));

  function removeLots(indexes: number[]): void {
    const removedLots = indexes.map((index) => getValues(`lines.${index}`));
    remove(indexes);
    showRemovedToast(() => append(removedLots, { shouldFocus: false }));
  }

  return (
    <Section title={t('shipments.items')}>
      <View style={styles.cards}>
        {target.order.lines.map((orderLine) => {
          const lots = indexedLots.filter((lot) => lot.orderLineId === orderLine.id);
          const remainingQuantity = getRemainingQuantity(target, orderLine);
          const newLotQuantity = lots.length === 0 ? remainingQuantity : null;
          return (
            <ShipmentItemCard
              key={orderLine.id}
              control={control}
              orderLine={orderLine}
              remainingQuantity={remainingQuantity}
              lots={lots}
              onAddLot={() => append(createLotInput(orderLine.id, newLotQuantity))}
              onRemoveLots={removeLots}
            />
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
