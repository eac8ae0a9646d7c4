import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { confirmAndSubmit } from '../../containers/confirmAndSubmit';
import { useIsOnline } from '../../hooks/connectivity';
import { useCancelMeeting } from '../../hooks/meetings';
import { t } from '../../i18n';
import type { Meeting } from '../../types/calendar';
import { showSuccessToast } from '../../utils/toast';

export function CancelMeetingButton({ meeting }: { meeting: Meeting }): ReactElement {
  const isOnline = useIsOnline();
  const cancellation = useCancelMeeting(meeting);

  const dialog = {
    title: t('calendar.meeting.cancel.title'),
    message: t('calendar.meeting.cancel.message', { company: meeting.company.name }),
    confirmLabel: t('calendar.meeting.cancel.action'),
    cancelLabel: t('calendar.meeting.cancel.keep'),
    isDestructive: true,
  };

  return (
    <Button
      variant="dangerSecondary"
      label={t('calendar.meeting.cancel.action')}
      isBusy={cancellation.isPending}
      isDimmed={!isOnline}
      onPress={() =>
        confirmAndSubmit(cancellation, dialog, () =>
          showSuccessToast(t('calendar.meeting.cancel.done')),
        )
      }
    />
  );
}
