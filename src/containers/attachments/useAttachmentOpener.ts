import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { FileViewer } from '../../adapters/fileViewer';
import { useServices } from '../../context/ServicesContext';
import { t } from '../../i18n';
import {
  checkAttachmentCache,
  downloadAttachment,
  getAttachmentPath,
} from '../../services/files/attachmentFiles';
import { checkOnline } from '../../services/networkToasts';
import type { Schemas } from '../../types/api';
import { showErrorToast } from '../../utils/toast';

interface AttachmentOpener {
  /** A fraction from 0 to 1 during the download. */
  progress?: number;
  open: (method: keyof FileViewer) => void;
  cancel: () => void;
}

/** Hands the attachment to another app, after downloading it if the device has no copy. */
export function useAttachmentOpener(attachment: Schemas['Attachment']): AttachmentOpener {
  const services = useServices();
  const { fileViewer } = services.adapters;
  const [progress, setProgress] = useState<number>();
  const controller = useRef<AbortController | null>(null);
  const path = getAttachmentPath(attachment, 'original');
  const detail = attachment.name;

  // A file must not open over another screen.
  useFocusEffect(useCallback(() => () => controller.current?.abort(), []));

  async function download(retry: () => void): Promise<boolean> {
    if (controller.current || !checkOnline()) return false;
    controller.current = new AbortController();
    setProgress(0);
    const { status } = await downloadAttachment(services, attachment, 'original', {
      signal: controller.current.signal,
      onProgress: setProgress,
    });
    controller.current = null;
    setProgress(undefined);
    if (status !== 'completed' && status !== 'cancelled') {
      const action = { label: t('common.actions.retry'), onPress: retry };
      showErrorToast(t('downloads.errors.failed'), { detail, action });
    }
    return status === 'completed';
  }

  async function open(method: keyof FileViewer): Promise<void> {
    try {
      const isCached = await checkAttachmentCache(services, attachment, 'original');
      const hasFile = isCached || (await download(() => void open(method)));
      if (hasFile) await fileViewer[method](path, attachment.mime);
    } catch (error) {
      services.reportError(error);
      showErrorToast(t('downloads.errors.open'), { detail });
    }
  }

  return {
    progress,
    open: (method) => void open(method),
    cancel: () => controller.current?.abort(),
  };
}
