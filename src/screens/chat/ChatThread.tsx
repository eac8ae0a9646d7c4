import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Composer } from '../../containers/thread/Composer';
import { MessageList } from '../../containers/thread/MessageList';
import { useChatActions, useChatThread, useReadReceipt, useTypingUserName } from '../../hooks/chat';
import { t } from '../../i18n';
import { removeOutboxMessage } from '../../stores/chatOutbox';
import type { ChatHistory } from '../../types/chat';
import { showConfirmDialog } from '../../utils/dialog';
import type { Counterpart } from './getCounterpart';
import { OlderMessagesStatus } from './OlderMessagesStatus';

function confirmDeletion(clientId: string): void {
  void showConfirmDialog({
    title: t('chat.deleteDialog.title'),
    message: t('chat.deleteDialog.message'),
    confirmLabel: t('chat.deleteDialog.confirm'),
    isDestructive: true,
  }).then((isConfirmed) => isConfirmed && removeOutboxMessage(clientId));
}

interface ChatThreadProps {
  companyId: string;
  history: ChatHistory;
  counterpart: Counterpart;
}

export function ChatThread({ companyId, history, counterpart }: ChatThreadProps): ReactElement {
  const { messages, olderMessages } = useChatThread(companyId, history);
  const { sendMessage, retryMessage, sendTyping } = useChatActions(companyId);
  const typingUserName = useTypingUserName(companyId);
  useReadReceipt(companyId, history, useIsFocused());

  return (
    <>
      {!!counterpart.notice && messages.length > 0 && (
        <Banner icon="information-circle-outline" tone="blue" message={counterpart.notice} />
      )}
      {messages.length > 0 || typingUserName ? (
        <MessageList
          messages={messages}
          counterpartId={counterpart.userId}
          typingUserName={typingUserName}
          header={<OlderMessagesStatus {...olderMessages} />}
          onOldestReached={olderMessages.status === 'available' ? olderMessages.load : undefined}
          onRetry={retryMessage}
          onDelete={confirmDeletion}
        />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.empty}>
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.empty.title')}
            hint={counterpart.emptyHint}
          />
        </ScrollView>
      )}
      <Composer
        isBodyOptional
        draftKey={`chat:${companyId}`}
        onTyping={sendTyping}
        onSend={(content, clearDraft) => {
          sendMessage(content);
          clearDraft();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
