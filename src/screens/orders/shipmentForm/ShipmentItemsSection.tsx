import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../../components/Section';
import { spacing } from '../../../constants/theme';
import { t } from '../../../i18n';
import { ShipmentItemCard } from './ShipmentItemCard';
import { getRemainingQuantity, type ShipmentTarget } from './shipmentQuantities';
import { createLotInput, type ShipmentControl } from './shipmentSchema';

interface ShipmentItemsSectionProps {
  control: ShipmentControl;
  target: ShipmentTarget;
}

export function ShipmentItemsSection({ control, target }: ShipmentItemsSectionProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const indexedLots = fields.map((field, index) => ({ ...field, index }));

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
              onRemoveLots={remove}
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
