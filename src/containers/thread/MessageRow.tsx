import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import type { ThreadMessage } from '../../types/thread';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { MessageAttachment } from '../attachments/MessageAttachment';
import { Bubble } from './Bubble';
import { DeliveryStatusLine } from './DeliveryStatusLine';
import { MessageBody } from './MessageBody';
import { MessageTime } from './MessageTime';

interface MessageRowProps {
  message: ThreadMessage;
  isOwn: boolean;
  hasDaySeparator: boolean;
  hasAuthorName: boolean;
  onRetry?: (clientId: string) => void;
  onDelete?: (clientId: string) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  hasDaySeparator,
  hasAuthorName,
  onRetry,
  onDelete,
}: MessageRowProps): ReactElement {
  const { clientId, author, body, attachments, at, deliveryStatus } = message;
  const time = formatTime(at);
  const timedAttachment = body ? undefined : attachments.at(-1);

  return (
    <View testID="message-row" style={styles.row}>
      {hasDaySeparator && (
        <Text variant="captionStrong" color="textSecondary" align="center" style={styles.day}>
          {formatRelativeDay(at)}
        </Text>
      )}
      <View style={[styles.content, isOwn ? styles.ownContent : styles.otherContent]}>
        {hasAuthorName && (
          <Text variant="pill" color="textSecondary" numberOfLines={1} style={styles.author}>
            {author.name}
          </Text>
        )}
        {attachments.map((attachment) => (
          <MessageAttachment
            key={attachment.id}
            attachment={attachment}
            time={attachment === timedAttachment ? time : undefined}
          />
        ))}
        {!!body && (
          <Bubble isOwn={isOwn} style={styles.bubble}>
            <MessageBody body={body} isOwn={isOwn} />
            <MessageTime time={time} color={isOwn ? 'onAccent' : 'textSecondary'} />
          </Bubble>
        )}
        {deliveryStatus && (
          <DeliveryStatusLine
            status={deliveryStatus}
            errorMessage={message.errorMessage}
            onRetry={() => onRetry?.(clientId)}
            onDelete={() => onDelete?.(clientId)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  content: { width: '84%', gap: spacing.xs },
  ownContent: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  otherContent: { alignSelf: 'flex-start', alignItems: 'flex-start' },
  author: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  bubble: { maxWidth: '100%', paddingBottom: spacing.sm - 2 },
});
