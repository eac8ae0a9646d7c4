import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { spacing } from '../../../constants/theme';
import { t } from '../../../i18n';

export function CustomerActions({ orderId }: { orderId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionBar>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('orders.detail.reportProblem')}
          onPress={() => navigation.navigate('NewInquiry', { type: 'cc', orderId })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('orders.detail.reorder')}
          onPress={() => navigation.navigate('OrderForm', { sourceOrderId: orderId })}
          style={styles.button}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  // Widths follow the labels: half of a 320-point screen is too narrow for the first one.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
