import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { CardList } from '../../../components/CardList';
import { t } from '../../../i18n';
import type { OrderDetail } from '../../../types/orders';
import { OrderHero } from './OrderHero';
import {
  buildDocumentSection,
  buildHistorySection,
  buildItemSection,
  buildShipmentSections,
} from './sections';
import { TrackButton } from './TrackButton';

interface OrderSectionsProps {
  order: OrderDetail;
  isManager: boolean;
  refreshControl: ReactElement<RefreshControlProps>;
}

export function OrderSections({
  order,
  isManager,
  refreshControl,
}: OrderSectionsProps): ReactElement {
  const navigation = useNavigation();
  const addDocument = {
    label: t('orders.documents.add'),
    onPress: () => navigation.navigate('DocumentForm', { orderId: order.id }),
  };
  const addShipment = {
    label: t('orders.shipments.add'),
    onPress: () => navigation.navigate('ShipmentForm', { orderId: order.id }),
  };
  const canShip = isManager && order.status !== 'cancelled';

  const sections = [
    buildItemSection(order),
    buildDocumentSection(order, { isManager, addAction: isManager ? addDocument : undefined }),
    ...buildShipmentSections(order, { isManager, addAction: canShip ? addShipment : undefined }),
    buildHistorySection(order),
  ];

  return (
    <CardList
      header={
        <OrderHero order={order} isManager={isManager}>
          <TrackButton shipments={order.shipments} variant={isManager ? 'secondary' : 'primary'} />
        </OrderHero>
      }
      sections={sections.filter(({ rows }) => rows.length > 0)}
      refreshControl={refreshControl}
    />
  );
}
