import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { DateField } from '../../../containers/DateField';
import { useIsOnline } from '../../../hooks/connectivity';
import { useChangeOrderEta } from '../../../hooks/orders';
import { t } from '../../../i18n';
import { showSuccessToast } from '../../../utils/toast';
import { MAX_NOTE_LENGTH, requestClose, type ChangeSheetProps } from './changeSheet';

export function EtaSheet({ order, isVisible, onClose }: ChangeSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const change = useChangeOrderEta(order.id);
  const [eta, setEta] = useState(order.eta);
  const [reason, setReason] = useState('');
  const [etaError, setEtaError] = useState<string>();

  function selectEta(newEta: string | null): void {
    setEta(newEta);
    setEtaError(undefined);
  }

  function submitChange(): void {
    // The server records nothing for the current ETA, so the reason would be lost.
    if (eta === order.eta) return setEtaError(t('orders.etaSheet.unchanged'));
    change.submit(
      { eta, reason },
      {
        onSuccess() {
          onClose();
          showSuccessToast(t('orders.etaSheet.saved'));
        },
      },
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('orders.etaSheet.title')}
      onClose={() => requestClose(reason, onClose)}
      footer={
        <>
          <FieldError message={change.errorMessage} />
          <Button
            label={t('orders.etaSheet.submit')}
            isBusy={change.isPending}
            isDimmed={!isOnline}
            onPress={submitChange}
          />
        </>
      }
    >
      <DateField
        label={t('orders.detail.estimatedArrival')}
        placeholder={t('orders.detail.toBeConfirmed')}
        value={eta}
        minimumDate={order.orderDate}
        error={etaError}
        onChange={selectEta}
        onClear={() => selectEta(null)}
      />
      <TextField
        placeholder={t('orders.etaSheet.reasonPlaceholder')}
        enterKeyHint="done"
        label={t('orders.etaSheet.reason')}
        hint={t('orders.etaSheet.reasonHint')}
        maxLength={MAX_NOTE_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
    </Sheet>
  );
}
