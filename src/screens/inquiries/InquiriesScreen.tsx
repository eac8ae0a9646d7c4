import type { ReactElement } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StripedRow } from '../../components/StripedRow';
import { QueryList } from '../../containers/QueryList';
import { TabHeader } from '../../containers/TabHeader';
import { useInquiries } from '../../hooks/inquiries';
import { t } from '../../i18n';
import type { InquirySummary, InquiryType } from '../../services/api/inquiries';
import type { TabScreenProps } from '../../types/navigation';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { DraftShortcut } from './DraftShortcut';
import { INQUIRY_TYPES } from './inquiryFormSchema';
import { getStatusPill } from './pills';
import { STATUS_FILTERS, useInquiryFilters } from './useInquiryFilters';

function formatSegmentLabel(inquiryType: InquiryType, total: number): string {
  const type = t(`inquiries.types.${inquiryType}`);
  return total > 0 ? t('inquiries.list.segment', { type, total }) : type;
}

export function InquiriesScreen({ navigation, route }: TabScreenProps<'Inquiries'>): ReactElement {
  const { filter, type, statuses, getCount, hasInquiries, select } = useInquiryFilters(
    route.params,
  );
  const inquiries = useInquiries({ type, status: statuses });
  const hasFilters = filter !== 'all' || hasInquiries;
  const openForm = (): void => navigation.navigate('NewInquiry', { type });

  function renderInquiry(inquiry: InquirySummary): ReactElement {
    return (
      <StripedRow
        title={inquiry.subject}
        pill={getStatusPill(inquiry.status)}
        summary={inquiry.lastMessagePreview}
        caption={joinDetails(inquiry.reference, inquiry.orderNumber ?? inquiry.productCode)}
        highlight={formatDateTime(inquiry.lastReplyAt)}
        onPress={() => navigation.navigate('InquiryDetail', { inquiryId: inquiry.id })}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('common.navigation.inquiries')}
        right={
          <IconButton
            icon="add"
            color="accent"
            iconSize={28}
            accessibilityLabel={t('inquiries.form.title')}
            onPress={openForm}
          />
        }
      />
      <Panel variant="toolbar">
        <SegmentedControl
          options={INQUIRY_TYPES.map((value) => ({
            value,
            label: formatSegmentLabel(value, getCount(value)),
          }))}
          value={type}
          onChange={(value) => select({ type: value })}
        />
        {hasFilters && (
          <ChipRow>
            {STATUS_FILTERS.map((value) => (
              <Chip
                key={value}
                label={t(`inquiries.list.filters.${value}`)}
                isSelected={value === filter}
                onPress={() => select({ filter: value })}
              />
            ))}
          </ChipRow>
        )}
      </Panel>
      <DraftShortcut />
      <QueryList
        key={`${type}:${filter}`}
        query={inquiries}
        getKey={({ id }) => id}
        renderItem={renderInquiry}
        empty={{
          icon: type === 'qa' ? 'help-circle-outline' : 'shield-checkmark-outline',
          title: t(`inquiries.list.empty.${type}.title`),
          hint: t(`inquiries.list.empty.${type}.hint`),
          action: { label: t(`inquiries.list.empty.${type}.action`), onPress: openForm },
        }}
        noMatch={
          filter === 'all' || !hasInquiries
            ? undefined
            : {
                title: t(`inquiries.list.noMatch.${filter}.${type}`),
                onClear: () => select({ filter: 'all' }),
              }
        }
      />
    </Screen>
  );
}
