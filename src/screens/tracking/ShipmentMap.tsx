import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackingMapHandle } from '../../adapters/trackingMap';
import { IconButton } from '../../components/IconButton';
import { radii, shadows, sizes } from '../../constants/theme';
import { useAdapters } from '../../context/ServicesContext';
import { t } from '../../i18n';
import type { Tracking } from '../../services/api/shipments';
import { getCoordinates } from './getCoordinates';
import { MapPlaceholder } from './MapPlaceholder';
import { formatCoordinates } from './trackingText';

const PRECISE_FRACTION_DIGITS = 4;

export function ShipmentMap({ tracking }: { tracking: Tracking }): ReactElement {
  const { TrackingMap } = useAdapters();
  const mapRef = useRef<TrackingMapHandle>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const position = getCoordinates(tracking);
  const destination = getCoordinates(tracking.destination);

  if (!position) {
    return (
      <MapPlaceholder
        icon="navigate-outline"
        title={t('tracking.noPosition.title')}
        hint={t('tracking.noPosition.hint')}
      />
    );
  }
  if (hasLoadFailed) {
    const coordinates = formatCoordinates(position, PRECISE_FRACTION_DIGITS);
    return (
      <MapPlaceholder
        icon="map-outline"
        tone="orange"
        title={t('tracking.mapFailed.title')}
        hint={t('tracking.mapFailed.hint', { coordinates })}
        action={{ label: t('common.actions.retry'), onPress: () => setHasLoadFailed(false) }}
      />
    );
  }

  const vehicleLabel = t(`tracking.vehicleMarker.${tracking.mode}`, {
    coordinates: formatCoordinates(position),
  });
  const destinationMarker = destination && {
    coordinates: destination,
    accessibilityLabel: t('tracking.destinationMarker', {
      name: tracking.destination.name ?? formatCoordinates(destination),
    }),
  };
  return (
    <View style={styles.map}>
      <TrackingMap
        ref={mapRef}
        transportMode={tracking.mode}
        vehicle={{ coordinates: position, accessibilityLabel: vehicleLabel }}
        destination={destinationMarker}
        trail={tracking.trail}
        onLoadError={() => setHasLoadFailed(true)}
      />
      <View style={styles.recenter}>
        <IconButton
          variant="surface"
          icon="locate-outline"
          accessibilityLabel={t('tracking.recenter')}
          onPress={() => mapRef.current?.recenter()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map continues behind the rounded corners of the card below it.
  map: { flex: 1, marginBottom: -radii.sheet },
  recenter: {
    position: 'absolute',
    top: sizes.gutter,
    right: sizes.gutter,
    borderRadius: radii.control,
    boxShadow: shadows.control,
  },
});
