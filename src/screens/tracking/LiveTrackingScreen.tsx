import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { isTrackingUnavailable, useTracking } from '../../hooks/shipments';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../types/navigation';
import type { LabeledAction } from '../../types/ui';
import { MapPlaceholder } from './MapPlaceholder';
import { ShipmentMap } from './ShipmentMap';
import { TrackingCard } from './TrackingCard';

export function LiveTrackingScreen({
  navigation,
  route,
}: RootScreenProps<'LiveTracking'>): ReactElement {
  const query = useTracking(route.params.shipmentId, useIsFocused());
  const orderId = query.data?.orderId;
  const exitAction: LabeledAction = orderId
    ? {
        label: t('tracking.ended.viewOrder'),
        onPress: () => navigation.popTo('OrderDetail', { orderId }),
      }
    : { label: t('tracking.ended.back'), onPress: () => navigation.goBack() };

  return (
    <Screen>
      <StackHeader title={t('tracking.title')} subtitle={query.data?.orderNumber} />
      {isTrackingUnavailable(query.error) ? (
        <MapPlaceholder
          icon="flag-outline"
          title={t('tracking.ended.title')}
          hint={t('tracking.ended.hint')}
          action={exitAction}
        />
      ) : (
        <QueryView query={query} skeleton="map">
          {(tracking) => (
            <>
              <ShipmentMap tracking={tracking} />
              <TrackingCard tracking={tracking} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
