import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { FileSource, PickedFile } from '../../../adapters/filePicker';
import { Group } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { FileRow } from '../../../components/FileRow';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { AttachSheet } from '../../../containers/attachments/AttachSheet';
import { useServices } from '../../../context/ServicesContext';
import { t } from '../../../i18n';
import { pickUploadFiles } from '../../../services/files/pickUploadFiles';
import { formatFileSize } from '../../../utils/format';

interface DocumentFileFieldProps {
  value: PickedFile | null;
  error?: string;
  /** A fraction from 0 to 1 during the upload. */
  progress?: number;
  onChange: (file: PickedFile | null) => void;
  onCancelUpload: () => void;
}

export function DocumentFileField({
  value: file,
  error,
  progress,
  onChange,
  onCancelUpload,
}: DocumentFileFieldProps): ReactElement {
  const services = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  async function pickFile(source: FileSource): Promise<void> {
    const [pickedFile] = await pickUploadFiles(services, source, 1);
    if (pickedFile) onChange(pickedFile);
  }

  const cancelAction = {
    icon: 'close',
    accessibilityLabel: t('shipments.document.cancelUpload'),
    onPress: onCancelUpload,
  } as const;
  const removeAction = {
    icon: 'trash-outline',
    accessibilityLabel: t('shipments.document.removeFile', { name: file?.name }),
    onPress: () => onChange(null),
  } as const;

  return (
    <>
      <Field label={t('shipments.document.file')} error={error}>
        <Group>
          {file ? (
            <FileRow
              title={file.name}
              fileName={file.name}
              subtitle={formatFileSize(file.sizeBytes)}
              progress={progress}
              secondaryAction={progress === undefined ? removeAction : cancelAction}
            />
          ) : (
            <ListRow
              title={t('shipments.document.chooseFile')}
              subtitle={t('shipments.document.fileHint')}
              left={<IconBadge icon="cloud-upload-outline" />}
              onPress={openSheet}
            />
          )}
        </Group>
      </Field>
      <AttachSheet
        isVisible={isSheetVisible}
        sources={['documents', 'camera', 'photos']}
        hint={t('shipments.document.fileHint')}
        onSelect={pickFile}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
