import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Field } from '../../components/Field';
import { MAX_ATTACHMENT_COUNT } from '../../constants/attachments';
import { AttachSheet } from '../../containers/attachments/AttachSheet';
import { DraftAttachmentList } from '../../containers/attachments/DraftAttachmentList';
import type { AttachmentDraft } from '../../hooks/attachments';
import { t } from '../../i18n';

interface AttachmentsFieldProps {
  draft: AttachmentDraft;
  isDisabled: boolean;
}

export function AttachmentsField({ draft, isDisabled }: AttachmentsFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fileCount = draft.files.length;
  const label =
    fileCount > 0
      ? t('inquiries.form.attachmentCount', { used: fileCount, max: MAX_ATTACHMENT_COUNT })
      : t('inquiries.form.attachments');

  return (
    <Field label={label}>
      <DraftAttachmentList draft={draft} isDisabled={isDisabled} />
      {fileCount < MAX_ATTACHMENT_COUNT && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('inquiries.form.photo')}
            isDisabled={isDisabled}
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            variant="secondary"
            icon="document-outline"
            label={t('inquiries.form.document')}
            isDisabled={isDisabled}
            onPress={() => void draft.pickFiles('documents')}
          />
        </ButtonRow>
      )}
      <AttachSheet
        isVisible={isSheetOpen}
        sources={['camera', 'photos']}
        onSelect={draft.pickFiles}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}
