import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Group } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/connectivity';
import { t } from '../../../i18n';
import { formatWeekdayDate } from '../../../utils/dates';
import { formatQuantity } from '../../../utils/format';
import type { OrderValues } from './orderSchema';

interface OrderReviewSheetProps {
  isVisible: boolean;
  values: OrderValues;
  isSending: boolean;
  errorMessage?: string;
  onSend: () => void;
  onClose: () => void;
}

export function OrderReviewSheet({
  isVisible,
  values: { lines, poNumber, shipTo, requestedDate },
  isSending,
  errorMessage,
  onSend,
  onClose,
}: OrderReviewSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const notGiven = t('orderForm.notGiven');

  // Edit is last, so that a double tap on the Review button below the sheet cannot send.
  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button
        label={t('orderForm.send')}
        isBusy={isSending}
        isDimmed={!isOnline}
        onPress={onSend}
      />
      <Button variant="text" label={t('orderForm.edit')} isDisabled={isSending} onPress={onClose} />
    </>
  );

  return (
    <Sheet isVisible={isVisible} title={t('orderForm.review')} footer={footer} onClose={onClose}>
      <Group>
        {lines.map((line, index) => (
          <ListRow key={index} title={line.productName}>
            <View style={styles.lineDetails}>
              <Text variant="caption">{line.productCode}</Text>
              <Text variant="row" isTabular>
                {formatQuantity(line.quantity, line.unit)}
              </Text>
            </View>
          </ListRow>
        ))}
      </Group>
      <Group>
        <KeyValueRow label={t('orderForm.poNumber')} value={poNumber ?? notGiven} />
        <KeyValueRow label={t('orderForm.shipTo')} value={shipTo ?? notGiven} />
        <KeyValueRow
          label={t('orderForm.requestedDate')}
          value={requestedDate ? formatWeekdayDate(requestedDate) : notGiven}
        />
      </Group>
      <Text variant="caption">{t('orderForm.reviewHint')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The quantity wraps as a whole: a number split across two lines reads as another number.
  lineDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
