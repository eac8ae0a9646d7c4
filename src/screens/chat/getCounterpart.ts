import { t } from '../../i18n';
import type { Me } from '../../types/api';
import type { ChatMessage } from '../../types/chat';

/** The other side of a conversation, as the chat screen presents it. */
export interface Counterpart {
  name: string;
  description?: string;
  /** Set when the header names exactly one person. */
  userId?: string;
  hasAvatar: boolean;
  emptyHint: string;
  /** Shown above a conversation that has messages. */
  notice?: string;
}

function getCompanyCounterpart(user: Me, companyId: string, messages: ChatMessage[]): Counterpart {
  const company = user.managedCompanies.find(({ id }) => id === companyId);
  const contactNameById = new Map(
    messages
      .filter(({ author }) => author.role === 'customer')
      .map(({ author }) => [author.id, author.name]),
  );
  const contactIds = [...contactNameById.keys()];
  return {
    name: company?.name ?? t('common.navigation.chat'),
    description: [...contactNameById.values()].join(', '),
    userId: contactIds.length === 1 ? contactIds[0] : undefined,
    hasAvatar: !!company,
    emptyHint: t('chat.empty.managerHint'),
  };
}

export function getCounterpart(user: Me, companyId: string, messages: ChatMessage[]): Counterpart {
  if (user.role === 'manager') return getCompanyCounterpart(user, companyId, messages);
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
    userId: user.manager.id,
    hasAvatar: true,
    emptyHint: t('chat.empty.customerHint', { name: user.manager.name }),
  };
}
