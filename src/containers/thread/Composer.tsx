import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BareTextInput } from '../../components/BareTextInput';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { colors, sizes, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/connectivity';
import { t } from '../../i18n';
import { checkOnline } from '../../services/networkToasts';
import type { MessageContent } from '../../types/thread';
import { getBodyError } from '../../utils/messageRules';
import { AttachSheet } from '../attachments/AttachSheet';
import { DraftAttachmentList } from '../attachments/DraftAttachmentList';
import { useMessageDraft } from './useMessageDraft';

interface ComposerProps {
  /** Identifies the thread, as in `chat:<companyId>`. */
  draftKey: string;
  /** Also the input's accessibility label. */
  placeholder?: string;
  /** Whether attachments can be sent without text. */
  isBodyOptional?: boolean;
  isSending?: boolean;
  /** Why the last attempt to send failed. */
  error?: string;
  /** Runs online with valid content. The draft is kept until `clearDraft` is called. */
  onSend: (content: MessageContent, clearDraft: () => void) => void;
  onTyping?: () => void;
}

/** The bottom of a thread. Render it in a `Screen` with `avoidsKeyboard`. */
export function Composer({
  draftKey,
  placeholder = t('messaging.composer.label'),
  isBodyOptional = false,
  isSending = false,
  error,
  onSend,
  onTyping,
}: ComposerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { reportError } = useServices();
  const isOnline = useIsOnline();
  const { body, setBody, attachmentDraft, prepareContent, clear } = useMessageDraft(draftKey);
  const [isAttachSheetVisible, setIsAttachSheetVisible] = useState(false);
  const [isSendBlocked, setIsSendBlocked] = useState(false);

  const hasText = body.trim() !== '';
  const bodyError = hasText || !isBodyOptional ? getBodyError(body) : undefined;
  const validationError = bodyError ?? attachmentDraft.blockingMessage;
  // Excess length shows while typing. The other errors wait for an attempt to send.
  const visibleError = isSendBlocked || (hasText && bodyError) ? validationError : undefined;
  const isEmpty = !hasText && attachmentDraft.files.length === 0;

  function handleChangeText(text: string): void {
    setBody(text);
    setIsSendBlocked(false);
    if (text) onTyping?.();
  }

  function handleSend(): void {
    if (!checkOnline()) return;
    setIsSendBlocked(!!validationError);
    if (validationError) return;
    impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
    onSend(prepareContent(), clear);
  }

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + spacing.sm }]}>
      <DraftAttachmentList draft={attachmentDraft} layout="strip" isDisabled={isSending} />
      {!!(visibleError ?? error) && (
        <View style={styles.error}>
          <FieldError message={visibleError ?? error} />
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          variant="muted"
          icon="add"
          iconSize={26}
          accessibilityLabel={t('messaging.composer.attach')}
          isDimmed={!isOnline}
          onPress={() => setIsAttachSheetVisible(checkOnline())}
        />
        <BareTextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={body}
          onChangeText={handleChangeText}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          accessibilityLabel={t('messaging.composer.send')}
          isBusy={isSending}
          isDisabled={isOnline && isEmpty}
          isDimmed={!isOnline}
          onPress={handleSend}
        />
      </View>
      <AttachSheet
        isVisible={isAttachSheetVisible}
        onClose={() => setIsAttachSheetVisible(false)}
        onSelect={attachmentDraft.pickFiles}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  error: { paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
  },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.page,
  },
});
