import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { FormTextField } from '../../../containers/FormField';
import { t } from '../../../i18n';
import { FieldRow } from '../forms/FieldRow';
import { InlineAction } from './InlineAction';
import type { ShipmentControl } from './shipmentSchema';

// The decimal pad has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function CoordinateFields({ control }: { control: ShipmentControl }): ReactElement {
  const [lat, lng] = useWatch({ control, name: ['destination.lat', 'destination.lng'] });
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded && !lat && !lng) {
    return (
      <InlineAction
        icon="location-outline"
        label={t('shipments.addCoordinates')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <View style={styles.container}>
      <FieldRow>
        {(['lat', 'lng'] as const).map((axis) => (
          <FormTextField
            key={axis}
            control={control}
            name={`destination.${axis}`}
            label={t(`shipments.${axis}`)}
            keyboardType={KEYBOARD_TYPE}
            autoCorrect={false}
            onFocus={() => setIsExpanded(true)}
          />
        ))}
      </FieldRow>
      <Text variant="caption">{t('shipments.coordinatesHint')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
