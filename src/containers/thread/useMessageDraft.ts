import { randomUUID } from 'expo-crypto';

import { useAttachmentDraft, type AttachmentDraft } from '../../hooks/attachments';
import {
  deleteMessageDraft,
  getMessageDraft,
  updateMessageDraft,
  useMessageDraftStore,
} from '../../stores/messageDrafts';
import type { MessageContent } from '../../types/thread';

interface MessageDraftControls {
  body: string;
  setBody: (body: string) => void;
  attachmentDraft: AttachmentDraft;
  /** Unchanged content gets the same `clientId`, also after a restart, so a retry stores no copy. */
  prepareContent: () => MessageContent;
  /** Removes what this render shows, and keeps anything typed or attached since. */
  clear: () => void;
}

export function useMessageDraft(draftKey: string): MessageDraftControls {
  const body = useMessageDraftStore((drafts) => drafts[draftKey]?.body ?? '');
  const attachmentDraft = useAttachmentDraft(draftKey);

  function prepareContent(): MessageContent {
    const content = { body: body.trim(), attachments: attachmentDraft.attachments ?? [] };
    const serializedContent = JSON.stringify(content);
    const { attempt } = getMessageDraft(draftKey);
    const clientId =
      attempt?.serializedContent === serializedContent ? attempt.clientId : randomUUID();
    updateMessageDraft(draftKey, { attempt: { clientId, serializedContent } });
    return { ...content, clientId };
  }

  // Emptying the input ends the attempt: the same text typed later is another message.
  function setBody(text: string): void {
    if (text) updateMessageDraft(draftKey, { body: text });
    else deleteMessageDraft(draftKey);
  }

  function clear(): void {
    if (getMessageDraft(draftKey).body === body) deleteMessageDraft(draftKey);
    else updateMessageDraft(draftKey, { attempt: undefined });
    attachmentDraft.files.forEach(attachmentDraft.remove);
  }

  return { body, setBody, attachmentDraft, prepareContent, clear };
}
