import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { refetchIfOnline, type QueryState } from '../../containers/QueryView';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/connectivity';
import { t } from '../../i18n';
import type { Meeting } from '../../types/calendar';
import { buildFilePath } from '../../utils/filePath';
import { showErrorToast } from '../../utils/toast';

interface AddToCalendarButtonProps {
  meeting: Meeting;
  /** Supplies `meeting.ics` when it is still missing. */
  query: QueryState<Meeting>;
}

export function AddToCalendarButton({ meeting, query }: AddToCalendarButtonProps): ReactElement {
  const { adapters, reportError } = useServices();
  const isOnline = useIsOnline();
  const { id, title, ics } = meeting;

  async function shareIcsFile(text: string): Promise<void> {
    const path = buildFilePath('meetings', id, `${title}.ics`);
    try {
      await adapters.fileStore.writeTextFile(path, text);
      await adapters.fileViewer.shareFile(path, 'text/calendar');
    } catch (error) {
      reportError(error);
      showErrorToast(t('calendar.meeting.shareFailed'));
    }
  }

  return (
    <Button
      label={t('calendar.meeting.addToCalendar')}
      isBusy={!ics && query.isFetching}
      isDimmed={!ics && !isOnline}
      onPress={() => (ics ? shareIcsFile(ics) : refetchIfOnline(query))}
    />
  );
}
