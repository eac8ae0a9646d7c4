import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing, type ColorName } from '../../constants/theme';
import { useHasFailedMessage, useTypingUserName } from '../../hooks/chat';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';
import type { ChatMessage, Conversation } from '../../types/chat';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';

function formatMessageTime({ at }: ChatMessage): string {
  return dayjs(at).isSame(dayjs(), 'day') ? formatTime(at) : formatRelativeDay(at);
}

function usePreview(conversation: Conversation): { text: string; color: ColorName } {
  const { companyId, lastMessage, unreadCount } = conversation;
  const userId = useCurrentUser().id;
  const name = useTypingUserName(companyId);
  const hasFailedMessage = useHasFailedMessage(companyId);

  if (hasFailedMessage) return { text: t('chat.conversations.notSent'), color: 'danger' };
  if (name) return { text: t('chat.conversations.typing', { name }), color: 'accent' };
  if (!lastMessage) return { text: t('chat.empty.title'), color: 'textSecondary' };

  const { author, body, attachments } = lastMessage;
  return {
    text: t('chat.conversations.preview', {
      author: author.id === userId ? t('chat.conversations.you') : author.name,
      text: body.replace(/\s+/g, ' ') || attachments.map((file) => file.name).join(', '),
    }),
    color: unreadCount > 0 ? 'text' : 'textSecondary',
  };
}

interface ConversationRowProps {
  conversation: Conversation;
  onPress: () => void;
}

export function ConversationRow({ conversation, onPress }: ConversationRowProps): ReactElement {
  const { companyName, lastMessage, unreadCount } = conversation;
  const preview = usePreview(conversation);
  const time = lastMessage && formatMessageTime(lastMessage);
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread && t('chat.conversations.unread', { count: unreadCount });

  return (
    <Touchable
      feedback="highlight"
      aria-label={joinDetails(companyName, unreadLabel, preview.text, time)}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar name={companyName} size={44} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="row" numberOfLines={1} style={styles.fill}>
            {companyName}
          </Text>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'accent' : 'textSecondary'}
            isTabular
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color={preview.color} numberOfLines={2} style={styles.fill}>
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
