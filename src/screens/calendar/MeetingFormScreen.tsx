import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useCurrentUser } from '../../hooks/me';
import { useCreateMeeting, useMeeting, useUpdateMeeting } from '../../hooks/meetings';
import { useClientId } from '../../hooks/useClientId';
import { t } from '../../i18n';
import type { Meeting } from '../../types/calendar';
import type { RootScreenProps } from '../../types/navigation';
import { showSuccessToast } from '../../utils/toast';
import { MeetingForm } from './MeetingForm';
import {
  createDefaultValues,
  getChanges,
  toMeetingValues,
  toNewMeeting,
} from './meetingFormValues';

function CreateMeetingForm({ date }: { date?: string }): ReactElement {
  const navigation = useNavigation();
  const [firstCompany, ...otherCompanies] = useCurrentUser().managedCompanies;
  const companyId = firstCompany && otherCompanies.length === 0 ? firstCompany.id : '';
  const [defaultValues] = useState(() => createDefaultValues(companyId, date));
  const getClientId = useClientId();
  return (
    <MeetingForm
      mode="create"
      defaultValues={defaultValues}
      mutation={useCreateMeeting()}
      // One `clientId` per company, so that a second attempt never edits another company's meeting.
      buildRequest={(values) => ({
        ...toNewMeeting(values),
        clientId: getClientId(values.companyId),
      })}
      onSaved={(meeting) => {
        showSuccessToast(t('calendar.form.created'));
        navigation.dispatch(StackActions.replace('MeetingDetail', { meetingId: meeting.id }));
      }}
    />
  );
}

function UpdateMeetingForm({ meeting }: { meeting: Meeting }): ReactElement {
  const navigation = useNavigation();
  // Kept from the first render, so that a refetch does not turn untouched fields into changes.
  const [defaultValues] = useState(() => toMeetingValues(meeting));
  return (
    <MeetingForm
      mode="update"
      defaultValues={defaultValues}
      mutation={useUpdateMeeting(meeting.id)}
      buildRequest={(values) => getChanges(defaultValues, values)}
      onSaved={() => {
        showSuccessToast(t('calendar.form.updated'));
        navigation.goBack();
      }}
    />
  );
}

function MeetingLoader({ meetingId }: { meetingId: string }): ReactElement {
  return (
    <QueryView query={useMeeting(meetingId)}>
      {(meeting) => <UpdateMeetingForm meeting={meeting} />}
    </QueryView>
  );
}

export function MeetingFormScreen({ route }: RootScreenProps<'MeetingForm'>): ReactElement {
  const { meetingId, date } = route.params ?? {};
  return (
    <Screen background="surface">
      <StackHeader
        leftButton="close"
        title={t(meetingId ? 'calendar.form.editTitle' : 'calendar.newMeeting')}
      />
      {meetingId ? <MeetingLoader meetingId={meetingId} /> : <CreateMeetingForm date={date} />}
    </Screen>
  );
}
