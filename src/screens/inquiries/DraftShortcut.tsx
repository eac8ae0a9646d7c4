import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { useInquiryDraftStore } from '../../stores/inquiryDrafts';
import { ShortcutRow } from './ShortcutRow';

/** Leads to the most recently edited draft, whichever screen it was started from. */
export function DraftShortcut(): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useInquiryDraftStore((state) => state.drafts);
  const latestDraft = drafts.at(-1);
  if (!latestDraft) return null;

  return (
    <ShortcutRow
      icon="create-outline"
      label={t('inquiries.list.draft', { count: drafts.length })}
      onPress={() => navigation.navigate('NewInquiry', latestDraft.params)}
    />
  );
}
