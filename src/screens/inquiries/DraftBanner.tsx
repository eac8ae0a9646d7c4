import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { t } from '../../i18n';
import { useInquiryDraftStore } from '../../stores/inquiryDrafts';

/** Leads to the most recently edited draft, whichever screen it was started from. */
export function DraftBanner(): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useInquiryDraftStore((state) => state.drafts);
  const latestDraft = drafts.at(-1);
  if (!latestDraft) return null;

  return (
    <Banner
      icon="create-outline"
      tone="blue"
      message={t('inquiries.list.draft', { count: drafts.length })}
      action={{
        label: t('inquiries.list.continueDraft'),
        onPress: () => navigation.navigate('NewInquiry', latestDraft.params),
      }}
    />
  );
}
