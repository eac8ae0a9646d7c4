import type { ReactElement } from 'react';

import type { IconButtonProps } from '../../../components/IconButton';
import { DownloadRow } from '../../../containers/DownloadRow';
import { useIsOnline } from '../../../hooks/connectivity';
import { useWithdrawDocument } from '../../../hooks/orders';
import { t } from '../../../i18n';
import type { ShippingDocument } from '../../../types/orders';
import { formatFileSize, joinDetails, preventLineBreaks } from '../../../utils/format';
import { confirmAndSubmit } from '../manage/confirmAndSubmit';

interface DocumentRowProps {
  document: ShippingDocument;
  /** The product of the lot that a certificate covers. */
  productName?: string;
  isManager: boolean;
}

export function DocumentRow({ document, productName, isManager }: DocumentRowProps): ReactElement {
  const { title, lotNumber } = document;
  const isOnline = useIsOnline();
  const withdrawal = useWithdrawDocument(document.orderId, document.id);
  const lot = lotNumber && t('orders.lot', { lot: lotNumber });
  const details = joinDetails(lot, preventLineBreaks(formatFileSize(document.sizeBytes)));
  // An order's certificates often share one title, so labels and dialogs add the lot.
  const uniqueTitle = joinDetails(title, lot);

  const withdrawAction: IconButtonProps = {
    icon: 'trash-outline',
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
    <DownloadRow
      sourceType="shipping_doc"
      file={{ ...document, title: uniqueTitle }}
      title={title}
      subtitle={productName ? `${productName}\n${details}` : details}
      extraAction={isManager ? withdrawAction : undefined}
    />
  );
}
