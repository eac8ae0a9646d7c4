import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { FormField } from '../../../containers/FormField';
import { setServerErrors } from '../../../containers/setServerErrors';
import { useDiscardGuard } from '../../../containers/useDiscardGuard';
import { useIsOnline } from '../../../hooks/connectivity';
import { useDocumentUpload } from '../../../hooks/documentUpload';
import { useClientId } from '../../../hooks/useClientId';
import { t } from '../../../i18n';
import type { OrderDetail } from '../../../types/orders';
import { showSuccessToast } from '../../../utils/toast';
import { DocumentFields } from './DocumentFields';
import { DocumentFileField } from './DocumentFileField';
import { documentSchema, EMPTY_DOCUMENT, type DocumentValues } from './documentSchema';

export function DocumentForm({ order }: { order: OrderDetail }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const upload = useDocumentUpload(order.id);
  const form = useForm({ resolver: zodResolver(documentSchema), defaultValues: EMPTY_DOCUMENT });
  const { isDirty, errors } = form.formState;
  const { disableGuard } = useDiscardGuard(isDirty);
  const getClientId = useClientId();

  function addDocument(values: DocumentValues): void {
    Keyboard.dismiss();
    upload.submit(
      // An interrupted upload may be stored, and its `clientId` would return the old values.
      { ...values, clientId: getClientId(JSON.stringify(values)) },
      {
        onSuccess() {
          disableGuard();
          navigation.goBack();
          showSuccessToast(t('shipments.document.added'));
        },
        onError: (error) => setServerErrors(form, error, { name: 'file' }),
      },
    );
  }

  return (
    <>
      <ScrollBody>
        <FormField
          control={form.control}
          name="file"
          render={(field) => (
            <DocumentFileField
              {...field}
              progress={upload.progress}
              onCancelUpload={upload.cancel}
            />
          )}
        />
        <DocumentFields control={form.control} order={order} />
        <FieldError message={errors.root?.message} />
        <Text variant="caption">
          {t('shipments.document.visibility', { company: order.company.name })}
        </Text>
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('shipments.document.save')}
          isBusy={upload.isPending}
          isDimmed={!isOnline}
          onPress={form.handleSubmit(addDocument)}
        />
      </ActionBar>
    </>
  );
}
