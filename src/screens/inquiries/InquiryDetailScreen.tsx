import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { Composer } from '../../containers/thread/Composer';
import { MessageList } from '../../containers/thread/MessageList';
import { useInquiry, useReplyToInquiry } from '../../hooks/inquiries';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';
import type { Inquiry } from '../../services/api/inquiries';
import type { RootScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/format';
import { InquiryStatusControls } from './InquiryStatusControls';
import { InquirySummaryCard } from './InquirySummaryCard';
import { OutcomeSheet } from './OutcomeSheet';
import { getStatusPill } from './pills';

function InquiryThread({ inquiry }: { inquiry: Inquiry }): ReactElement {
  const [isOutcomeSheetOpen, setIsOutcomeSheetOpen] = useState(false);
  const replying = useReplyToInquiry(inquiry.id);
  const reopensOnReply = useCurrentUser().role === 'customer' && inquiry.status === 'closed';

  return (
    <>
      <MessageList
        alignment="top"
        messages={inquiry.messages}
        header={<InquirySummaryCard inquiry={inquiry} />}
        footer={
          <InquiryStatusControls
            inquiry={inquiry}
            onChooseOutcome={() => setIsOutcomeSheetOpen(true)}
          />
        }
      />
      <Composer
        draftKey={`inquiry:${inquiry.id}`}
        placeholder={t(`inquiries.detail.${reopensOnReply ? 'reopen' : 'reply'}Placeholder`)}
        isSending={replying.isPending}
        error={replying.errorMessage}
        onSend={({ clientId, body, attachments }, clearDraft) => {
          const attachmentIds = attachments.map(({ id }) => id);
          replying.submit({ reply: { clientId, body, attachmentIds }, clearDraft });
        }}
      />
      <OutcomeSheet
        inquiry={inquiry}
        isVisible={isOutcomeSheetOpen}
        onClose={() => setIsOutcomeSheetOpen(false)}
      />
    </>
  );
}

export function InquiryDetailScreen({ route }: RootScreenProps<'InquiryDetail'>): ReactElement {
  const query = useInquiry(route.params.inquiryId);
  const { data } = query;
  const isManager = useCurrentUser().role === 'manager';
  const identifier = isManager ? data?.companyName : data?.reference;
  return (
    <Screen avoidsKeyboard>
      <StackHeader
        title={data?.subject ?? t('inquiries.detail.title')}
        subtitle={data && joinDetails(identifier, getStatusPill(data.status).label)}
      />
      <QueryView query={query} skeleton="thread">
        {(inquiry) => <InquiryThread inquiry={inquiry} />}
      </QueryView>
    </Screen>
  );
}
