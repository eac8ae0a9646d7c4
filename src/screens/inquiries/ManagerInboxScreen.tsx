import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { StripedRow } from '../../components/StripedRow';
import { CompanyFilterChip } from '../../containers/CompanyPicker';
import { QueryList } from '../../containers/QueryList';
import { TabHeader } from '../../containers/TabHeader';
import { useInquiries, useInquiryCounts } from '../../hooks/inquiries';
import { useCurrentUser } from '../../hooks/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import type { InquiryStatus, InquirySummary } from '../../services/api/inquiries';
import type { TabScreenProps } from '../../types/navigation';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { formatWaitingTime } from './formatWaitingTime';
import { getTypePill } from './pills';
import { ReceivedOrdersShortcut } from './ReceivedOrdersShortcut';

const STATUSES = ['open', 'answered', 'closed'] as const;

export function ManagerInboxScreen({ navigation }: TabScreenProps<'Inbox'>): ReactElement {
  const [status, setStatus] = useState<InquiryStatus>('open');
  const [companyId, setCompanyId] = useState<string>();
  const inquiries = useInquiries({ status: [status], companyId });
  const counts = useInquiryCounts(companyId).data;
  const company = useCurrentUser().managedCompanies.find(({ id }) => id === companyId);
  const nowMs = useCurrentTime();

  function getChipCount(chipStatus: InquiryStatus): number | undefined {
    const count = counts ? counts.qa[chipStatus] + counts.cc[chipStatus] : 0;
    return count > 0 ? count : undefined;
  }

  function renderInquiry(inquiry: InquirySummary): ReactElement {
    const { waitingSince, lastReplyAt } = inquiry;
    return (
      <StripedRow
        title={inquiry.subject}
        pill={getTypePill(inquiry.type)}
        summary={inquiry.lastMessagePreview}
        caption={joinDetails(inquiry.companyName, inquiry.orderNumber ?? inquiry.productCode)}
        highlight={
          waitingSince ? formatWaitingTime(waitingSince, nowMs) : formatDateTime(lastReplyAt)
        }
        onPress={() => navigation.navigate('InquiryDetail', { inquiryId: inquiry.id })}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common.navigation.inbox')} subtitle={company?.name} />
      <Panel variant="toolbar">
        <ChipRow>
          {STATUSES.map((value) => (
            <Chip
              key={value}
              label={t(`inquiries.inbox.filters.${value}`)}
              count={getChipCount(value)}
              isSelected={value === status}
              onPress={() => setStatus(value)}
            />
          ))}
          <CompanyFilterChip value={companyId} onChange={setCompanyId} />
        </ChipRow>
      </Panel>
      <ReceivedOrdersShortcut
        onPress={() => navigation.navigate('Orders', { filter: 'received' })}
      />
      <QueryList
        key={`${status}:${companyId}`}
        query={inquiries}
        getKey={({ id }) => id}
        getSectionTitle={() =>
          t(status === 'open' ? 'inquiries.inbox.oldestFirst' : 'inquiries.inbox.latestFirst')
        }
        renderItem={renderInquiry}
        empty={{
          icon: status === 'open' ? 'checkmark-done-outline' : 'file-tray-outline',
          tone: status === 'open' ? 'green' : 'blue',
          title: t(`inquiries.inbox.empty.${status}.title`),
          hint: t(`inquiries.inbox.empty.${status}.hint`),
        }}
        noMatch={
          companyId
            ? { title: t('inquiries.inbox.noMatch'), onClear: () => setCompanyId(undefined) }
            : undefined
        }
      />
    </Screen>
  );
}
