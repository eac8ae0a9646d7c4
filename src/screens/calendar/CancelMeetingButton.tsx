import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useIsOnline } from '../../hooks/connectivity';
import { useCancelMeeting } from '../../hooks/meetings';
import { t } from '../../i18n';
import { checkOnline } from '../../services/networkToasts';
import type { Meeting } from '../../types/calendar';
import { showConfirmDialog } from '../../utils/dialog';
import { showSuccessToast } from '../../utils/toast';

export function CancelMeetingButton({ meeting }: { meeting: Meeting }): ReactElement {
  const isOnline = useIsOnline();
  const cancellation = useCancelMeeting(meeting);

  async function confirmCancellation(): Promise<void> {
    if (!checkOnline()) return;
    const isConfirmed = await showConfirmDialog({
      title: t('calendar.meeting.cancel.title'),
      message: t('calendar.meeting.cancel.message', { company: meeting.company.name }),
      confirmLabel: t('calendar.meeting.cancel.action'),
      cancelLabel: t('calendar.meeting.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancellation.submit(undefined, {
      onSuccess: () => showSuccessToast(t('calendar.meeting.cancel.done')),
    });
  }

  return (
    <Button
      variant="dangerSecondary"
      label={t('calendar.meeting.cancel.action')}
      isBusy={cancellation.isPending}
      isDimmed={!isOnline}
      onPress={confirmCancellation}
    />
  );
}
