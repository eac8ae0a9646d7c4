import type { ReactElement } from 'react';

import { FileRow } from '../../components/FileRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { DownloadRow } from '../../containers/DownloadRow';
import { QueryList } from '../../containers/QueryList';
import { StackHeader } from '../../containers/StackHeader';
import { useBrowseProductsAction } from '../../containers/useBrowseProductsAction';
import { useDownloads } from '../../hooks/downloads';
import { t } from '../../i18n';
import type { Download } from '../../services/api/downloads';
import { formatDate, formatMonthYear } from '../../utils/dates';
import { formatFileSize, joinDetails } from '../../utils/format';

function HistoryRow({ download }: { download: Download }): ReactElement {
  const { sourceType, sourceLabel, fileName, sizeBytes, downloadedAt, currentFile } = download;
  const details = joinDetails(formatFileSize(sizeBytes), formatDate(downloadedAt));
  const subtitle = `${sourceLabel}\n${details}`;
  if (!currentFile) {
    return (
      <FileRow title={fileName} subtitle={subtitle} fileName={fileName}>
        <Text variant="captionStrong" color="danger">
          {t('downloads.withdrawn')}
        </Text>
      </FileRow>
    );
  }
  return (
    <DownloadRow
      sourceType={sourceType}
      file={{ ...currentFile, title: fileName }}
      subtitle={subtitle}
      record={download}
    />
  );
}

export function DownloadsScreen(): ReactElement {
  const downloads = useDownloads();
  const browseAction = useBrowseProductsAction();
  return (
    <Screen>
      <StackHeader title={t('downloads.title')} />
      <QueryList
        query={downloads}
        getKey={(download) => download.id}
        getSectionTitle={(download) => formatMonthYear(download.downloadedAt)}
        renderItem={(download) => <HistoryRow download={download} />}
        empty={{
          icon: 'download-outline',
          title: t('downloads.empty.title'),
          hint: t('downloads.empty.hint'),
          action: browseAction,
        }}
      />
    </Screen>
  );
}
