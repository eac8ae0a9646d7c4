import type { ReactElement } from 'react';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useRefreshControl } from '../../containers/useRefreshControl';
import { useCurrentUser } from '../../hooks/me';
import { useMeeting } from '../../hooks/meetings';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../types/navigation';
import { AddToCalendarButton } from './AddToCalendarButton';
import { CancelMeetingButton } from './CancelMeetingButton';
import { MeetingDetailsSection } from './MeetingDetailsSection';
import { MeetingHero } from './MeetingHero';
import { MeetingParticipants } from './MeetingParticipants';

export function MeetingDetailScreen({
  navigation,
  route,
}: RootScreenProps<'MeetingDetail'>): ReactElement {
  const { meetingId } = route.params;
  const isManager = useCurrentUser().role === 'manager';
  const query = useMeeting(meetingId);
  const refreshControl = useRefreshControl(query);

  return (
    <Screen>
      <StackHeader title={t('calendar.meeting.title')} />
      <QueryView query={query}>
        {(meeting) => (
          <>
            <ScrollBody hero={<MeetingHero meeting={meeting} />} refreshControl={refreshControl}>
              <MeetingDetailsSection meeting={meeting} />
              <MeetingParticipants meeting={meeting} />
              {isManager && !meeting.cancelledAt && <CancelMeetingButton meeting={meeting} />}
            </ScrollBody>
            {!meeting.cancelledAt && (
              <ActionBar>
                {isManager && (
                  <Button
                    variant="secondary"
                    label={t('calendar.meeting.edit')}
                    onPress={() => navigation.navigate('MeetingForm', { meetingId })}
                  />
                )}
                <AddToCalendarButton meeting={meeting} query={query} />
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
