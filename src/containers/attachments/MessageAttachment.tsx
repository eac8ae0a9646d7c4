import type { ReactElement } from 'react';

import type { Schemas } from '../../types/api';
import { FileAttachment } from './FileAttachment';
import { ImageAttachment } from './ImageAttachment';

interface MessageAttachmentProps {
  attachment: Schemas['Attachment'];
  /** The message's time, when no bubble follows that shows it. */
  time?: string;
}

/** A bubble of its own: render it beside the text bubble, in a column that limits the width. */
export function MessageAttachment(props: MessageAttachmentProps): ReactElement {
  return props.attachment.hasThumbnail ? (
    <ImageAttachment {...props} />
  ) : (
    <FileAttachment {...props} />
  );
}
