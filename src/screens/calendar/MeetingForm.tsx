import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { CompanyPicker } from '../../containers/CompanyPicker';
import { FormField, FormTextField } from '../../containers/FormField';
import { setServerErrors } from '../../containers/setServerErrors';
import { useDiscardGuard } from '../../containers/useDiscardGuard';
import { useIsOnline } from '../../hooks/connectivity';
import type { ApiMutation } from '../../hooks/useApiMutation';
import { t } from '../../i18n';
import type { Meeting } from '../../types/calendar';
import { meetingSchema, type MeetingValues } from './meetingFormValues';
import { PeriodFields } from './PeriodFields';

interface MeetingFormProps<Request> {
  mode: 'create' | 'update';
  defaultValues: MeetingValues;
  mutation: ApiMutation<Meeting, Request>;
  buildRequest: (values: MeetingValues) => Request;
  onSaved: (meeting: Meeting) => void;
}

export function MeetingForm<Request>({
  mode,
  defaultValues,
  mutation,
  buildRequest,
  onSaved,
}: MeetingFormProps<Request>): ReactElement {
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(meetingSchema), defaultValues });
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((values) =>
    mutation.submit(buildRequest(values), {
      onSuccess: (meeting) => {
        disableGuard();
        onSaved(meeting);
      },
      onError: (error) => setServerErrors(form, error, { startAt: 'startDate', endAt: 'endDate' }),
    }),
  );

  return (
    <>
      <ScrollBody>
        <FormField
          control={form.control}
          name="companyId"
          render={(field) => <CompanyPicker {...field} isDisabled={mode === 'update'} />}
        />
        <FormTextField
          control={form.control}
          name="title"
          label={t('calendar.form.title')}
          placeholder={t('calendar.form.titlePlaceholder')}
          enterKeyHint="done"
        />
        <PeriodFields form={form} />
        <FormTextField
          control={form.control}
          name="location"
          label={t('calendar.form.location')}
          placeholder={t('calendar.form.locationPlaceholder')}
          enterKeyHint="done"
        />
        <FieldError message={form.formState.errors.root?.message} />
        <Text variant="caption">{t(`calendar.form.${mode}Hint`)}</Text>
      </ScrollBody>
      <ActionBar>
        <Button
          label={t(`calendar.form.${mode}`)}
          isBusy={mutation.isPending}
          isDimmed={!isOnline}
          onPress={submitForm}
        />
      </ActionBar>
    </>
  );
}
