import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../../components/Button';
import { spacing } from '../../../constants/theme';
import { confirmAndSubmit } from '../../../containers/confirmAndSubmit';
import { DownloadRow } from '../../../containers/DownloadRow';
import { useIsOnline } from '../../../hooks/connectivity';
import { useWithdrawDocument } from '../../../hooks/orders';
import { t } from '../../../i18n';
import type { ShippingDocument } from '../../../types/orders';
import { formatFileSize, joinDetails, preventLineBreaks } from '../../../utils/format';

/** Below this width, Withdraw moves under the row, so that the title keeps its room. */
const MIN_INLINE_WITHDRAW_WIDTH = 360;

interface DocumentRowProps {
  document: ShippingDocument;
  /** The product of the lot that a certificate covers. */
  productName?: string;
  isManager: boolean;
}

export function DocumentRow({ document, productName, isManager }: DocumentRowProps): ReactElement {
  const { title, lotNumber } = document;
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_INLINE_WITHDRAW_WIDTH;
  const withdrawal = useWithdrawDocument(document.orderId, document.id);
  const lot = lotNumber && t('orders.lot', { lot: lotNumber });
  const details = joinDetails(lot, preventLineBreaks(formatFileSize(document.sizeBytes)));
  // An order's certificates often share one title, so labels and dialogs add the lot.
  const uniqueTitle = joinDetails(title, lot);

  const withdrawProps = {
    accessibilityLabel: t('orders.documents.withdrawLabel', { title: uniqueTitle }),
    isBusy: withdrawal.isPending,
    isDimmed: !isOnline,
    onPress: () =>
      confirmAndSubmit(withdrawal, {
        title: t('orders.documents.withdrawTitle'),
        message: t('orders.documents.withdrawMessage', { title: uniqueTitle }),
        confirmLabel: t('orders.documents.withdraw'),
        isDestructive: true,
      }),
  };

  return (
    <>
      <DownloadRow
        sourceType="shipping_doc"
        file={{ ...document, title: uniqueTitle }}
        title={title}
        subtitle={productName ? `${productName}\n${details}` : details}
        extraAction={
          isManager && !isNarrow ? { ...withdrawProps, icon: 'trash-outline' } : undefined
        }
      />
      {isManager && isNarrow && (
        <Button
          {...withdrawProps}
          variant="text"
          label={t('orders.documents.withdraw')}
          style={styles.withdraw}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligned with the row's title.
  withdraw: { alignSelf: 'flex-start', marginTop: -spacing.md, marginLeft: 58 },
});
