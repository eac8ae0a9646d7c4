import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/Banner';
import { IconBadge } from '../../components/IconBadge';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { VehicleBadge } from '../../components/VehicleBadge';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import type { Tracking } from '../../services/api/shipments';
import { formatWeekdayDate } from '../../utils/dates';
import { joinDetails, preventLineBreaks } from '../../utils/format';
import { getShipmentName, getStatusPill, isPastDate } from '../../utils/orders';
import { getCoordinates } from './getCoordinates';
import { TrackingRow } from './TrackingRow';
import {
  formatCoordinates,
  formatDistance,
  formatUpdateTime,
  getStaleWarning,
} from './trackingText';

export function TrackingCard({ tracking }: { tracking: Tracking }): ReactElement {
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const { mode, positionAt } = tracking;
  const eta = tracking.eta ?? tracking.orderEta;
  const position = getCoordinates(tracking);
  const destination = getCoordinates(tracking.destination);
  const staleWarning = positionAt && getStaleWarning(positionAt, now);
  const vehicleCaption =
    position && positionAt
      ? joinDetails(
          formatUpdateTime(positionAt, now),
          preventLineBreaks(formatCoordinates(position)),
        )
      : t(`orders.shipments.mode.${mode}`);

  return (
    <View style={[styles.card, { paddingBottom: insets.bottom }]}>
      {!!staleWarning && <Banner icon="time-outline" message={staleWarning} />}
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.arrival}>
          <View accessible style={styles.arrivalTexts}>
            <Text variant="label">{t('orders.detail.estimatedArrival')}</Text>
            <Text variant="title">
              {eta ? formatWeekdayDate(eta) : t('orders.detail.toBeConfirmed')}
            </Text>
          </View>
          <View>
            {isPastDate(eta) ? (
              <Pill label={t('orders.delayed')} tone="orange" />
            ) : (
              <Pill {...getStatusPill('in_transit')} />
            )}
          </View>
        </View>
        <TrackingRow
          badge={<VehicleBadge mode={mode} />}
          title={getShipmentName(tracking)}
          caption={vehicleCaption}
        />
        {(tracking.destination.name !== null || destination !== null) && (
          <TrackingRow
            badge={<IconBadge icon="location-outline" tone="neutral" />}
            title={tracking.destination.name ?? t('tracking.destination')}
            caption={
              position && destination
                ? formatDistance(position, destination)
                : t('tracking.destination')
            }
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxHeight: '55%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  content: { gap: spacing.md, padding: sizes.gutter },
  arrival: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  arrivalTexts: { flex: 1, gap: 2 },
});
