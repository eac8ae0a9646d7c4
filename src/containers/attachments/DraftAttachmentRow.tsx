import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { FileTypeBadge } from '../../components/FileTypeBadge';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import type { AttachmentDraft, DraftAttachment } from '../../hooks/attachments';
import { useLocalImageUri } from '../../hooks/attachmentFiles';
import { t } from '../../i18n';
import { formatFileSize } from '../../utils/format';

interface DraftAttachmentRowProps extends Pick<AttachmentDraft, 'retry' | 'remove'> {
  file: DraftAttachment;
  isCompact?: boolean;
  isDisabled?: boolean;
}

function LocalThumbnail({ path }: { path: string }): ReactElement {
  const uri = useLocalImageUri(path);
  return <Image aria-hidden accessibilityLabel="" source={uri} style={styles.thumbnail} />;
}

function UploadStatus({ file }: { file: DraftAttachment }): ReactElement {
  const { uploadState, name, sizeBytes } = file;
  if (!uploadState) return <Text variant="caption">{formatFileSize(sizeBytes)}</Text>;
  if (uploadState.status === 'failed') return <FieldError message={uploadState.errorMessage} />;
  return <ProgressBar progress={uploadState.progress} accessibilityLabel={name} />;
}

export function DraftAttachmentRow({
  file,
  isCompact,
  isDisabled,
  retry,
  remove,
}: DraftAttachmentRowProps): ReactElement {
  const { name, uploadState } = file;
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <View>
        {/* The badge stays visible when the device cannot decode the image. */}
        <FileTypeBadge fileName={name} />
        {file.mimeType.startsWith('image/') && <LocalThumbnail path={file.path} />}
      </View>
      <View style={styles.texts}>
        <Text
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {name}
        </Text>
        <UploadStatus file={file} />
      </View>
      {uploadState?.status === 'failed' && uploadState.canRetry && (
        <IconButton
          icon="refresh"
          color="accent"
          iconSize={22}
          accessibilityLabel={t('attachments.labels.retry', { name })}
          onPress={() => retry(file)}
        />
      )}
      <IconButton
        icon="close-circle"
        color="controlBorder"
        iconSize={22}
        isDisabled={isDisabled}
        accessibilityLabel={t('attachments.labels.remove', { name })}
        onPress={() => remove(file)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  compactRow: { padding: spacing.sm, paddingRight: 0 },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md },
  thumbnail: { ...StyleSheet.absoluteFill, borderRadius: radii.control },
});
