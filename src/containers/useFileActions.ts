import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useLayoutEffect, useRef } from 'react';

import type { FileViewer } from '../adapters/fileViewer';
import { useServices } from '../context/ServicesContext';
import { t } from '../i18n';
import { cancelDownload, downloadFile, type DownloadSource } from '../services/files/downloadFile';
import { findLocalCopy } from '../services/files/localCopies';
import { checkOnline } from '../services/networkToasts';
import { invalidateAllResources } from '../services/query/invalidateResource';
import { showErrorToast, showSuccessToast } from '../utils/toast';

interface FileActions {
  /** Downloads the current version, then opens it. */
  download: () => void;
  cancel: () => void;
  /** Opens the local copy, or downloads the file when there is none. */
  open: () => void;
  share: () => void;
}

export function useFileActions(source: DownloadSource): FileActions {
  const services = useServices();
  const navigation = useNavigation();
  const { sourceId, fileName } = source;
  // Retry must use the refetched size and version of a replaced file.
  const latestSource = useRef(source);
  useLayoutEffect(() => {
    latestSource.current = source;
  });

  async function viewFile(method: keyof FileViewer): Promise<void> {
    try {
      const localCopy = await findLocalCopy(services, sourceId);
      if (!localCopy) return void download(method);
      await services.adapters.fileViewer[method](localCopy.path, localCopy.mimeType);
    } catch (error) {
      services.reportError(error);
      showErrorToast(t('downloads.errors.open'), { detail: fileName });
    }
  }

  function showCompletion(method: keyof FileViewer): void {
    if (navigation.isFocused() && focusManager.isFocused()) return void viewFile(method);
    showSuccessToast(t('downloads.saved'), {
      detail: fileName,
      action: { label: t('downloads.actions.open'), onPress: () => void viewFile('openFile') },
    });
  }

  async function download(method: keyof FileViewer): Promise<void> {
    if (!checkOnline()) return;
    const result = await downloadFile(services, latestSource.current);
    if (result.status === 'cancelled') return;
    if (result.status === 'completed') return showCompletion(method);

    const isRemoved = result.status === 'httpError' && result.httpStatus === 404;
    // The cached record is outdated: its file was withdrawn or replaced.
    if (isRemoved || result.status === 'sizeMismatch') invalidateAllResources(services.queryClient);
    if (isRemoved) {
      showErrorToast(t('downloads.errors.removed'), { detail: fileName });
      return;
    }
    showErrorToast(t('downloads.errors.failed'), {
      detail: fileName,
      action: { label: t('common.actions.retry'), onPress: () => void download(method) },
    });
  }

  return {
    download: () => void download('openFile'),
    cancel: () => cancelDownload(sourceId),
    open: () => void viewFile('openFile'),
    share: () => void viewFile('shareFile'),
  };
}
