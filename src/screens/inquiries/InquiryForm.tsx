import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { ScrollBody } from '../../components/ScrollBody';
import { setServerErrors } from '../../containers/setServerErrors';
import { StackHeader } from '../../containers/StackHeader';
import { useServices } from '../../context/ServicesContext';
import { useAttachmentDraft } from '../../hooks/attachments';
import { useIsOnline } from '../../hooks/connectivity';
import { useSendInquiryDraft } from '../../hooks/inquiries';
import { t } from '../../i18n';
import { isApiError } from '../../services/api/apiError';
import { checkOnline } from '../../services/networkToasts';
import {
  deleteInquiryDraft,
  findInquiryDraft,
  getInquiryDraftKey,
  saveInquiryDraft,
  useInquiryDraftStore,
  type InquiryFormValues,
} from '../../stores/inquiryDrafts';
import type { RootScreenProps } from '../../types/navigation';
import { showConfirmDialog } from '../../utils/dialog';
import { showInfoToast } from '../../utils/toast';
import { AttachmentsField } from './AttachmentsField';
import { InquiryFields } from './InquiryFields';
import { useInquiryForm, type PrefilledText } from './useInquiryForm';

interface InquiryFormProps extends RootScreenProps<'NewInquiry'> {
  title: string;
  prefilledText?: PrefilledText;
  bodyHint?: string;
}

export function InquiryForm({
  navigation,
  route: { params },
  title,
  prefilledText,
  bodyHint,
}: InquiryFormProps): ReactElement {
  const draftKey = getInquiryDraftKey(params);
  const { reportError } = useServices();
  const isOnline = useIsOnline();
  const form = useInquiryForm(params, prefilledText);
  const attachments = useAttachmentDraft(draftKey);
  const sending = useSendInquiryDraft();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasSavedValues = useInquiryDraftStore((state) => !!findInquiryDraft(draftKey, state));
  const hasDraft = hasSavedValues || attachments.files.length > 0;
  const scrollToTop = (): void => scrollRef.current?.scrollTo({ y: 0 });

  function sendDraft(values: InquiryFormValues): void {
    const { attachmentIds, blockingMessage = '' } = attachments;
    if (!attachmentIds) return showInfoToast(blockingMessage);
    sending.submit(
      { draft: saveInquiryDraft(params, values), attachmentIds },
      {
        onSuccess({ inquiry, isAmended }) {
          impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
          if (isAmended) showInfoToast(t('inquiries.correction.notice'));
          navigation.replace('InquiryDetail', { inquiryId: inquiry.id });
        },
        onError(error) {
          setServerErrors(form, error);
          if (isApiError(error, 'refused')) scrollToTop();
        },
      },
    );
  }

  function handleSend(): void {
    if (!checkOnline()) return;
    // An invalid text field takes the focus, which scrolls to it. The order field cannot.
    void form.handleSubmit(sendDraft, (errors) => errors.orderId && scrollToTop())();
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await showConfirmDialog({
      title: t('inquiries.form.discardTitle'),
      message: t('inquiries.form.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteInquiryDraft(draftKey);
    attachments.clear();
    navigation.goBack();
  }

  return (
    <>
      <StackHeader
        leftButton="close"
        title={title}
        subtitle={hasDraft ? t('inquiries.form.draftSaved') : undefined}
        right={
          hasDraft && (
            <IconButton
              icon="trash-outline"
              iconSize={22}
              color="textSecondary"
              accessibilityLabel={t('inquiries.form.discard')}
              isDisabled={sending.isPending}
              onPress={() => void discardDraft()}
            />
          )
        }
      />
      <ScrollBody ref={scrollRef}>
        <FieldError message={form.formState.errors.root?.message} />
        <InquiryFields
          form={form}
          canChangeType={!params?.isSampleRequest}
          bodyHint={bodyHint}
          attachmentsField={<AttachmentsField draft={attachments} isDisabled={sending.isPending} />}
        />
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('inquiries.form.send')}
          isBusy={sending.isPending}
          isDimmed={!isOnline}
          onPress={handleSend}
        />
      </ActionBar>
    </>
  );
}
