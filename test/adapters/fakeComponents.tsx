import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '../../src/adapters/dateTimePicker';
import type { TrackingMapProps } from '../../src/adapters/trackingMap';

/** Drive it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
export function FakeDateTimePicker({ title }: DateTimePickerProps) {
  return <View testID="date-time-picker" accessibilityLabel={title} />;
}

/** Fail it with `fireEvent(screen.getByTestId('tracking-map'), 'loadError')`. */
export function createFakeTrackingMap(recenter: () => void) {
  return function FakeTrackingMap({ ref, vehicle, destination }: TrackingMapProps) {
    useImperativeHandle(ref, () => ({ recenter }));
    return (
      <View testID="tracking-map">
        {vehicle && <View accessibilityLabel={vehicle.accessibilityLabel} />}
        {destination && <View accessibilityLabel={destination.accessibilityLabel} />}
      </View>
    );
  };
}
