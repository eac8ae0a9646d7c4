import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';
import type { ThreadMessage } from '../../types/thread';
import { MessageRow } from './MessageRow';
import { getMessageKey, getRowLayout } from './rowLayout';
import { TypingBubble } from './TypingBubble';

// Within `autoscrollToTopThreshold` points of the newest message, the list follows new ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };
const SCROLL_BUTTON_OFFSET = 400;

interface MessageListProps {
  /** Oldest first. An unchanged message must keep its identity, so that its row is not rendered. */
  messages: readonly ThreadMessage[];
  /** The person whom the screen's header names. */
  counterpartId?: string;
  typingUserName?: string;
  /** Above the oldest message. */
  header?: ReactNode;
  /** Below the newest message. */
  footer?: ReactNode;
  /** Where a thread that is shorter than the screen sits. */
  alignment?: 'top' | 'bottom';
  onOldestReached?: () => void;
  onRetry?: (clientId: string) => void;
  onDelete?: (clientId: string) => void;
}

/** A virtualized thread that opens at its newest message. The list is inverted. */
export function MessageList({
  messages,
  counterpartId,
  typingUserName,
  header,
  footer,
  alignment = 'bottom',
  onOldestReached,
  onRetry,
  onDelete,
}: MessageListProps): ReactElement {
  const userId = useCurrentUser().id;
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const newestMessage = messages.at(-1);
  const newestOwnClientId = newestMessage?.author.id === userId ? newestMessage.clientId : null;

  useEffect(() => {
    if (newestOwnClientId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestOwnClientId]);

  function renderMessage({ item, index }: ListRenderItemInfo<ThreadMessage>): ReactElement {
    const layout = getRowLayout(item, newestFirst[index + 1], { userId, counterpartId });
    return <MessageRow {...layout} message={item} onRetry={onRetry} onDelete={onDelete} />;
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        tabIndex={0}
        data={newestFirst}
        keyExtractor={getMessageKey}
        renderItem={renderMessage}
        ListHeaderComponent={
          <View>
            {!!typingUserName && <TypingBubble name={typingUserName} />}
            {footer}
          </View>
        }
        ListFooterComponent={<View>{header}</View>}
        initialNumToRender={15}
        windowSize={9}
        // Android cannot select text in a list that clips its rows.
        removeClippedSubviews={false}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onEndReached={onOldestReached}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > SCROLL_BUTTON_OFFSET)
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, alignment === 'top' && styles.topAligned]}
      />
      {isScrolledUp && (
        <View style={styles.scrollButton}>
          <IconButton
            variant="muted"
            icon="chevron-down"
            accessibilityLabel={t('messaging.scrollToLatest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingVertical: spacing.md },
  topAligned: { justifyContent: 'flex-end' },
  scrollButton: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.overlay,
  },
});
