import Toast from 'react-native-toast-message';

import { t } from '../i18n';
import type { IconName, LabeledAction } from '../types/ui';

const DURATION_MS = 4000;
const INTERACTIVE_DURATION_MS = 7000;

export interface ToastOptions {
  /** A second line below the message. */
  detail?: string;
  icon?: IconName;
  action?: LabeledAction;
  onPress?: () => void;
}

export interface ToastContent extends ToastOptions {
  message: string;
  icon: IconName;
}

/** Hides one toast, unless another has replaced it. */
export type HideToast = () => void;

let visibleToast: ToastContent | null = null;

function showToast(content: ToastContent): HideToast {
  visibleToast = content;
  Toast.show({
    type: 'default',
    props: content,
    visibilityTime: content.action || content.onPress ? INTERACTIVE_DURATION_MS : DURATION_MS,
    onHide: () => {
      if (visibleToast === content) visibleToast = null;
    },
  });
  return () => {
    if (visibleToast === content) Toast.hide();
  };
}

export function showSuccessToast(message: string, options?: ToastOptions): void {
  showToast({ message, icon: 'checkmark-circle-outline', ...options });
}

export function showErrorToast(message: string, options?: ToastOptions): HideToast {
  return showToast({ message, icon: 'alert-circle-outline', ...options });
}

export function showInfoToast(message: string, options?: ToastOptions): void {
  showToast({ message, icon: 'information-circle-outline', ...options });
}

export function showOfflineToast(): void {
  showToast({ message: t('common.offline.title'), icon: 'cloud-offline-outline' });
}

/** Shows the visible toast again in the topmost host, after the host that showed it unmounts. */
export function restoreToast(): void {
  if (visibleToast) showToast(visibleToast);
}
