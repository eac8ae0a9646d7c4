import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { DownloadRow } from '../../containers/DownloadRow';
import { t } from '../../i18n';
import type { OrderEvent } from '../../types/orders';
import { formatRelativeTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { describeOrderEvent } from '../../utils/orderEvents';

/** Opens the event's order. A new document also has its Download button. */
export function UpdateRow({ event }: { event: OrderEvent }): ReactElement {
  const navigation = useNavigation();
  const age = formatRelativeTime(event.at);

  function openOrder(): void {
    navigation.navigate('OrderDetail', { orderId: event.orderId });
  }

  if (event.kind === 'document_added' && event.document) {
    const { lotNumber } = event.document;
    return (
      <DownloadRow
        sourceType="shipping_doc"
        file={event.document}
        subtitle={joinDetails(
          age,
          event.orderNumber,
          lotNumber && t('orders.lot', { lot: lotNumber }),
        )}
        onPress={openOrder}
      />
    );
  }

  const { icon, tone, title, detail } = describeOrderEvent(event, 'feed');
  return (
    <ListRow left={<IconBadge icon={icon} tone={tone} />} title={title} onPress={openOrder}>
      <Text variant="caption" numberOfLines={2}>
        {joinDetails(age, detail)}
      </Text>
    </ListRow>
  );
}
