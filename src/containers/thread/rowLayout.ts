import type { ThreadMessage } from '../../types/thread';
import { toCalendarDate } from '../../utils/dates';

interface MessageRowLayout {
  isFirstOfDay: boolean;
  isFirstOfAuthor: boolean;
}

/** Stays the same when the stored message replaces the one that was being sent. */
export function getMessageKey(message: ThreadMessage): string {
  return `${message.author.id}:${message.clientId}`;
}

export function getRowLayout(message: ThreadMessage, previous?: ThreadMessage): MessageRowLayout {
  const isFirstOfDay = !previous || toCalendarDate(previous.at) !== toCalendarDate(message.at);
  return {
    isFirstOfDay,
    isFirstOfAuthor: isFirstOfDay || previous.author.id !== message.author.id,
  };
}
