import { confirmDiscard } from '../../../containers/useDiscardGuard';
import type { OrderDetail } from '../../../types/orders';

/** The server's limit for a status note and an ETA reason. */
export const MAX_NOTE_LENGTH = 500;

export interface ChangeSheetProps {
  order: OrderDetail;
  isVisible: boolean;
  onClose: () => void;
}

/** Calls `onClose`, after a confirmation when that would discard `note`. */
export async function requestClose(note: string, onClose: () => void): Promise<void> {
  if (note.trim() === '' || (await confirmDiscard())) onClose();
}
