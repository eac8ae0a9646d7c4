import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import type { OrderLine, ShipmentLine } from '../../../types/orders';
import { formatQuantity, joinDetails } from '../../../utils/format';
import { isSameQuantity } from '../../../utils/quantityMath';

/** A longer quantity gets its own line: a number split across two lines reads as another number. */
const MAX_INLINE_QUANTITY_LENGTH = 13;

function formatLots(line: OrderLine, shipmentLines: ShipmentLine[]): string | undefined {
  const lotNumbers = shipmentLines
    .filter(({ orderLineId }) => orderLineId === line.id)
    .flatMap(({ lotNumber }) => lotNumber ?? []);
  const [lot, ...otherLots] = new Set(lotNumbers);
  if (otherLots.length > 0) return t('orders.lots', { lots: [lot, ...otherLots].join(', ') });
  return lot && t('orders.lot', { lot });
}

function formatShippedQuantity({ shippedQuantity, quantity }: OrderLine): string {
  if (shippedQuantity === null) return t('orders.items.notShipped');
  if (isSameQuantity(shippedQuantity, quantity)) return t('orders.items.allShipped');
  return t('orders.items.partlyShipped', { shipped: shippedQuantity, ordered: quantity });
}

interface ItemRowProps {
  line: OrderLine;
  /** The lines of all the order's shipments. */
  shipmentLines: ShipmentLine[];
}

export function ItemRow({ line, shipmentLines }: ItemRowProps): ReactElement {
  const navigation = useNavigation();
  const lots = formatLots(line, shipmentLines);
  const quantityText = formatQuantity(line.quantity, line.unit);
  const { fontScale } = useWindowDimensions();
  const isQuantityInline = quantityText.length * fontScale <= MAX_INLINE_QUANTITY_LENGTH;
  const quantity = (
    <Text variant="bodyStrong" isTabular>
      {quantityText}
    </Text>
  );
  const openProduct = (): void =>
    navigation.navigate('ProductDetail', { productId: line.productId });

  return (
    <ListRow
      title={line.productName}
      subtitle={joinDetails(
        line.productCode,
        shipmentLines.length > 0 && formatShippedQuantity(line),
      )}
      right={isQuantityInline && quantity}
      hasChevron={false}
      onPress={line.isProductArchived ? undefined : openProduct}
    >
      {!!lots && <Text variant="caption">{lots}</Text>}
      {!isQuantityInline && quantity}
    </ListRow>
  );
}
