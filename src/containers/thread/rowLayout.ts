import type { ThreadMessage } from '../../types/thread';
import { toCalendarDate } from '../../utils/dates';

interface MessageRowLayout {
  isOwn: boolean;
  hasDaySeparator: boolean;
  hasAuthorName: boolean;
}

interface Participants {
  userId: string;
  counterpartId?: string;
}

/** Stays the same when the stored message replaces the one that was being sent. */
export function getMessageKey(message: ThreadMessage): string {
  return `${message.author.id}:${message.clientId}`;
}

/** Names an author above each run. The counterpart is named only after a third person's message. */
export function getRowLayout(
  { author, at }: ThreadMessage,
  previous: ThreadMessage | undefined,
  { userId, counterpartId }: Participants,
): MessageRowLayout {
  const isOwn = author.id === userId;
  const hasDaySeparator = !previous || toCalendarDate(previous.at) !== toCalendarDate(at);
  const previousAuthorId = hasDaySeparator ? undefined : previous.author.id;
  const followsThirdPerson = !!previousAuthorId && previousAuthorId !== userId;
  const isAuthorImplied = isOwn || (author.id === counterpartId && !followsThirdPerson);
  return {
    isOwn,
    hasDaySeparator,
    hasAuthorName: author.id !== previousAuthorId && !isAuthorImplied,
  };
}
