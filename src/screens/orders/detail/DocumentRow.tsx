import type { ReactElement } from 'react';

import type { IconButtonProps } from '../../../components/IconButton';
import { DownloadRow } from '../../../containers/DownloadRow';
import { useIsOnline } from '../../../hooks/connectivity';
import { useWithdrawDocument } from '../../../hooks/orders';
import { t } from '../../../i18n';
import type { ShippingDocument } from '../../../types/orders';
import { formatFileSize, joinDetails } from '../../../utils/format';
import { confirmAndSubmit } from '../manage/confirmAndSubmit';

interface DocumentRowProps {
  document: ShippingDocument;
  isManager: boolean;
}

export function DocumentRow({ document, isManager }: DocumentRowProps): ReactElement {
  const { title, lotNumber } = document;
  const isOnline = useIsOnline();
  const withdrawal = useWithdrawDocument(document.orderId, document.id);

  const withdrawAction: IconButtonProps = {
    icon: 'trash-outline',
    accessibilityLabel: t('orders.documents.withdrawLabel', { title }),
    isBusy: withdrawal.isPending,
    isDimmed: !isOnline,
    onPress: () =>
      confirmAndSubmit(withdrawal, {
        title: t('orders.documents.withdrawTitle'),
        message: t('orders.documents.withdrawMessage', { title }),
        confirmLabel: t('orders.documents.withdraw'),
        isDestructive: true,
      }),
  };

  return (
    <DownloadRow
      sourceType="shipping_doc"
      file={document}
      subtitle={joinDetails(
        lotNumber && t('orders.lot', { lot: lotNumber }),
        formatFileSize(document.sizeBytes),
      )}
      extraAction={isManager ? withdrawAction : undefined}
    />
  );
}
