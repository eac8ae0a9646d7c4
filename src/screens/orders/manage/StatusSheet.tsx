import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Field } from '../../../components/Field';
import { FieldError } from '../../../components/FieldError';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useIsOnline } from '../../../hooks/connectivity';
import { useChangeOrderStatus } from '../../../hooks/orders';
import { t } from '../../../i18n';
import { checkOnline } from '../../../services/networkToasts';
import { showConfirmDialog } from '../../../utils/dialog';
import { getStatusLabel } from '../../../utils/orders';
import { showSuccessToast } from '../../../utils/toast';
import { MAX_NOTE_LENGTH, requestClose, type ChangeSheetProps } from './changeSheet';
import { buildStatusDialog } from './statusDialog';

export function StatusSheet({ order, isVisible, onClose }: ChangeSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const change = useChangeOrderStatus(order.id);
  const [status, setStatus] = useState(order.nextStatuses[0]);
  const [note, setNote] = useState('');
  // The user's own change updates `order` while the sheet is still on screen.
  const isOutdated =
    !change.isPending && !change.isSuccess && !order.nextStatuses.some((next) => next === status);

  async function submitChange(): Promise<void> {
    if (!status || !checkOnline() || !(await showConfirmDialog(buildStatusDialog(order, status))))
      return;
    change.submit(
      { status, note },
      {
        onSuccess() {
          onClose();
          showSuccessToast(t(`orders.events.feed.status.${status}`, { number: order.number }));
        },
      },
    );
  }

  const outdatedMessage = t(`orders.events.feed.status.${order.status}`, { number: order.number });
  const sheetProps = { isVisible, title: t('orders.statusSheet.title') };

  if (isOutdated && order.nextStatuses.length === 0) {
    return (
      <Sheet
        {...sheetProps}
        onClose={onClose}
        footer={<Button variant="secondary" label={t('common.actions.ok')} onPress={onClose} />}
      >
        <EmptyState
          isCompact
          icon="alert-circle-outline"
          tone="red"
          title={outdatedMessage}
          hint={change.errorMessage ?? t('orders.statusSheet.final')}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={() => requestClose(note, onClose)}
      footer={
        <>
          <FieldError message={change.errorMessage} />
          <Button
            variant={status === 'cancelled' ? 'danger' : 'primary'}
            label={t('orders.statusSheet.submit')}
            isBusy={change.isPending}
            isDisabled={isOutdated}
            isDimmed={!isOnline}
            onPress={submitChange}
          />
        </>
      }
    >
      <Field
        label={t('orders.statusSheet.newStatus')}
        error={isOutdated && !change.errorMessage ? t('orders.statusSheet.outdated') : undefined}
      >
        <ChipRow isWrapping>
          {order.nextStatuses.map((nextStatus) => (
            <Chip
              key={nextStatus}
              label={getStatusLabel(nextStatus)}
              isSelected={nextStatus === status}
              onPress={() => {
                setStatus(nextStatus);
                if (change.error) change.reset();
              }}
            />
          ))}
        </ChipRow>
      </Field>
      <TextField
        placeholder={t('orders.statusSheet.notePlaceholder')}
        enterKeyHint="done"
        label={t('orders.statusSheet.note')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}
