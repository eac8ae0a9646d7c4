import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileTypeBadge } from '../../components/FileTypeBadge';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { t } from '../../i18n';
import type { Schemas } from '../../types/api';
import { formatFileSize } from '../../utils/format';
import { useAttachmentOpener } from './useAttachmentOpener';

export function FileAttachment({
  attachment,
}: {
  attachment: Schemas['Attachment'];
}): ReactElement {
  const { name, sizeBytes } = attachment;
  const { progress, open, cancel } = useAttachmentOpener(attachment);
  const isDownloading = progress !== undefined;

  return (
    <Touchable
      feedback="highlight"
      aria-label={t(`attachments.labels.${isDownloading ? 'cancelDownload' : 'open'}`, { name })}
      onPress={isDownloading ? cancel : () => open('openFile')}
      style={styles.bubble}
    >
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
        <Icon name={isDownloading ? 'close' : 'download-outline'} color="accent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: 288,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
  action: { padding: 10, borderRadius: radii.control, backgroundColor: colors.accentTint },
});
