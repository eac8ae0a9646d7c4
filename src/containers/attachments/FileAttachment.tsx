import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileTypeBadge } from '../../components/FileTypeBadge';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, type ColorName } from '../../constants/theme';
import { useIsAttachmentSaved } from '../../hooks/attachmentFiles';
import { useIsOnline } from '../../hooks/connectivity';
import { t } from '../../i18n';
import type { Schemas } from '../../types/api';
import type { IconName } from '../../types/ui';
import { formatFileSize } from '../../utils/format';
import { MessageTime } from '../thread/MessageTime';
import { useAttachmentOpener } from './useAttachmentOpener';

interface FileAttachmentProps {
  attachment: Schemas['Attachment'];
  time?: string;
}

export function FileAttachment({ attachment, time }: FileAttachmentProps): ReactElement {
  const { name, sizeBytes } = attachment;
  const { progress, open, cancel } = useAttachmentOpener(attachment);
  const isOnline = useIsOnline();
  const isSaved = useIsAttachmentSaved(attachment);
  const isDownloading = progress !== undefined;

  function getActionIcon(): { name: IconName; color: ColorName } {
    if (isDownloading) return { name: 'close', color: 'accent' };
    if (isSaved) return { name: 'checkmark', color: 'success' };
    return { name: 'download-outline', color: isOnline ? 'accent' : 'controlBorder' };
  }

  return (
    <Touchable
      feedback="highlight"
      aria-label={t(`attachments.labels.${isDownloading ? 'cancelDownload' : 'open'}`, { name })}
      onPress={isDownloading ? cancel : () => open('openFile')}
      style={[styles.bubble, !!time && styles.bubbleWithTime]}
    >
      <View style={styles.row}>
        <FileTypeBadge fileName={name} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2} ellipsizeMode="middle">
            {name}
          </Text>
          {isDownloading ? (
            <ProgressBar progress={progress} accessibilityLabel={name} />
          ) : (
            <Text variant="caption">{formatFileSize(sizeBytes)}</Text>
          )}
        </View>
        <View style={styles.action}>
          <Icon {...getActionIcon()} />
        </View>
      </View>
      {!!time && <MessageTime time={time} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: 288,
    maxWidth: '100%',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
  },
  bubbleWithTime: { paddingBottom: spacing.sm - 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  action: { padding: 10, borderRadius: radii.control, backgroundColor: colors.accentTint },
});
