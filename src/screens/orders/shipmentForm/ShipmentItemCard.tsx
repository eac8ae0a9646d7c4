import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { colors, spacing } from '../../../constants/theme';
import { t } from '../../../i18n';
import type { OrderLine } from '../../../types/orders';
import { formatQuantity, joinDetails } from '../../../utils/format';
import { LineHeading } from '../forms/LineHeading';
import { RemoveButton } from '../forms/RemoveButton';
import { InlineAction } from './InlineAction';
import { LotFields } from './LotFields';
import type { ShipmentControl } from './shipmentSchema';

interface ShipmentItemCardProps {
  control: ShipmentControl;
  orderLine: OrderLine;
  remainingQuantity: string | null;
  /** The entries of the form's `lines` that belong to `orderLine`. */
  lots: { id: string; index: number }[];
  onAddLot: () => void;
  onRemoveLots: (indexes: number[]) => void;
}

function describeQuantities({ quantity, unit }: OrderLine, remaining: string | null): string {
  const ordered = t('shipments.ordered', { quantity: formatQuantity(quantity, unit) });
  if (remaining === quantity) return ordered;
  if (remaining === null) return joinDetails(ordered, t('shipments.fullyShipped'));
  const remainingText = t('shipments.remaining', { quantity: formatQuantity(remaining, unit) });
  return joinDetails(ordered, remainingText);
}

export function ShipmentItemCard({
  control,
  orderLine,
  remainingQuantity,
  lots,
  onAddLot,
  onRemoveLots,
}: ShipmentItemCardProps): ReactElement {
  const name = orderLine.productName;
  const hasSeveralLots = lots.length > 1;
  const renderRemoveButton = (label: string, indexes: number[]): ReactElement => (
    <RemoveButton
      accessibilityLabel={t('shipments.remove', { name: label })}
      onPress={() => onRemoveLots(indexes)}
    />
  );
  const includeButton = (
    <Button
      variant="text"
      label={t('shipments.include')}
      accessibilityLabel={t('shipments.includeFor', { name })}
      onPress={onAddLot}
    />
  );
  const lotIndexes = lots.map(({ index }) => index);

  return (
    <Card style={styles.fields}>
      <LineHeading
        title={name}
        subtitle={describeQuantities(orderLine, remainingQuantity)}
        control={lots.length === 0 ? includeButton : renderRemoveButton(name, lotIndexes)}
      />
      {lots.map(({ id, index }, lotIndex) => {
        const position = lotIndex + 1;
        const lotName = hasSeveralLots ? t('shipments.lotName', { name, position }) : name;
        return (
          <View key={id} style={[styles.fields, hasSeveralLots && styles.dividedLot]}>
            {hasSeveralLots && (
              <LineHeading
                isSecondary
                title={t('shipments.lotIndex', { position })}
                control={renderRemoveButton(lotName, [index])}
              />
            )}
            <LotFields control={control} index={index} lotName={lotName} unit={orderLine.unit} />
          </View>
        );
      })}
      {lots.length > 0 && (
        <InlineAction
          icon="add-circle-outline"
          label={t('shipments.addLot')}
          accessibilityLabel={t('shipments.addLotFor', { name })}
          onPress={onAddLot}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  dividedLot: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
});
