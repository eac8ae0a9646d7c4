import type { ReactElement } from 'react';

import type { Schemas } from '../../types/api';
import { FileAttachment } from './FileAttachment';
import { ImageAttachment } from './ImageAttachment';

interface MessageAttachmentProps {
  attachment: Schemas['Attachment'];
}

/** A bubble of its own: render it beside the text bubble, in a column that limits the width. */
export function MessageAttachment({ attachment }: MessageAttachmentProps): ReactElement {
  return attachment.hasThumbnail ? (
    <ImageAttachment attachment={attachment} />
  ) : (
    <FileAttachment attachment={attachment} />
  );
}
