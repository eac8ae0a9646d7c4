import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { FileRow } from '../components/FileRow';
import type { IconButtonProps } from '../components/IconButton';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { useIsOnline } from '../hooks/connectivity';
import { useDownloadProgress, useLocalCopy } from '../hooks/downloads';
import { t } from '../i18n';
import type { Schemas } from '../types/api';
import { formatFileSize } from '../utils/format';
import { useFileActions } from './useFileActions';

/** Below this width, a second button leaves the title too little room. */
const MIN_TWO_BUTTON_WIDTH = 360;

interface DownloadableFile {
  id: string;
  title: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** Absent on a shipping document, which cannot be replaced. */
  version?: number;
}

interface DownloadRowProps {
  sourceType: Schemas['SourceType'];
  /** A technical file or a shipping document that is not withdrawn. */
  file: DownloadableFile;
  title?: string;
  /** The file's size by default. */
  subtitle?: string;
  /** Replaces the default row action, which opens or downloads the file. */
  onPress?: () => void;
  /** A further button, such as Withdraw. */
  extraAction?: IconButtonProps;
  /** The history row that this row shows. A download updates it. */
  record?: Pick<Schemas['Download'], 'id' | 'version'>;
}

/** A file with its download, cancel, open and share actions. */
export function DownloadRow({
  sourceType,
  file,
  title = file.title,
  subtitle,
  onPress,
  extraAction,
  record,
}: DownloadRowProps): ReactElement {
  const { id: sourceId, version = 1 } = file;
  const isOnline = useIsOnline();
  const localCopy = useLocalCopy(sourceId);
  const progress = useDownloadProgress(sourceId);
  const actions = useFileActions({
    ...file,
    sourceType,
    sourceId,
    version,
    downloadId: record?.id,
  });
  const isIdle = progress === undefined;
  const isOutdated = (localCopy?.version ?? record?.version ?? version) < version;
  const isSaved = !!localCopy && !isOutdated;
  const { width, fontScale } = useWindowDimensions();
  const isShareOnly = !!extraAction || width / fontScale < MIN_TWO_BUTTON_WIDTH;
  // Without `onPress`, the row itself opens the file, so Share can take the only button.
  const canShare = isIdle && isSaved && !onPress;
  const labelValues = { title: file.title };
  const shareAction: IconButtonProps = {
    icon: 'share-outline',
    accessibilityLabel: t('downloads.labels.share', labelValues),
    onPress: actions.share,
  };

  function getAction(): IconButtonProps {
    if (!isIdle) {
      const accessibilityLabel = t('downloads.labels.cancel', labelValues);
      return { icon: 'close', accessibilityLabel, onPress: actions.cancel };
    }
    if (canShare && isShareOnly) return shareAction;
    if (isSaved) {
      const accessibilityLabel = t('downloads.labels.open', labelValues);
      return { icon: 'checkmark', color: 'success', accessibilityLabel, onPress: actions.open };
    }
    const accessibilityLabel = t('downloads.labels.download', labelValues);
    const isDimmed = !isOnline;
    return { icon: 'download-outline', accessibilityLabel, isDimmed, onPress: actions.download };
  }

  return (
    <FileRow
      title={title}
      subtitle={subtitle ?? formatFileSize(file.sizeBytes)}
      fileName={file.fileName}
      progress={record ? undefined : progress}
      onPress={isIdle ? (onPress ?? actions.open) : undefined}
      action={getAction()}
      secondaryAction={extraAction ?? (canShare && !isShareOnly ? shareAction : undefined)}
    >
      {/* In a history row, the bar replaces the status line, so that the row keeps its height. */}
      {!isIdle && !!record && <ProgressBar progress={progress} accessibilityLabel={title} />}
      {isIdle && isSaved && (
        <Text variant="caption" color="success">
          {t('downloads.saved')}
        </Text>
      )}
      {isIdle && isOutdated && (
        <Text variant="captionStrong" tone="orange">
          {t('downloads.newerVersion')}
        </Text>
      )}
      {isIdle && !localCopy && !!record && (
        <Text variant="captionStrong" color="accent">
          {t('downloads.actions.downloadAgain')}
        </Text>
      )}
    </FileRow>
  );
}
