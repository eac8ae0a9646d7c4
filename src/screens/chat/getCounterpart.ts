import { t } from '../../i18n';
import type { Me } from '../../types/api';

/** The other side of a conversation, as the chat screen presents it. */
export interface Counterpart {
  name: string;
  description?: string;
  hasAvatar: boolean;
  emptyHint: string;
  /** Shown above a conversation that has messages. */
  notice?: string;
}

export function getCounterpart(user: Me, companyId: string): Counterpart {
  if (user.role === 'manager') {
    const company = user.managedCompanies.find(({ id }) => id === companyId);
    return {
      name: company?.name ?? t('common.navigation.chat'),
      hasAvatar: !!company,
      emptyHint: t('chat.empty.managerHint'),
    };
  }
  if (!user.manager) {
    return {
      name: t('common.appName'),
      description: t('chat.noManager.description'),
      hasAvatar: false,
      emptyHint: t('chat.noManager.emptyHint'),
      notice: t('chat.noManager.notice'),
    };
  }
  return {
    name: user.manager.name,
    description: t('chat.yourManager'),
    hasAvatar: true,
    emptyHint: t('chat.empty.customerHint', { name: user.manager.name }),
  };
}
