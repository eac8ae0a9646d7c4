import { getTypingUser, setTypingUser } from '../../stores/chatConnection';
import type { Schemas } from '../../types/api';

export const TYPING_FRAME_INTERVAL_MS = 3_000;
export const TYPING_TIMEOUT_MS = 5_000;

export interface TypingTracker {
  /** Shows `user` as typing for `TYPING_TIMEOUT_MS`. */
  show(companyId: string, user: Schemas['Author']): void;
  hide(companyId: string, userId: string): void;
  hideAll(): void;
}

export function createTypingTracker(): TypingTracker {
  const timerByCompanyId = new Map<string, ReturnType<typeof setTimeout>>();

  function clearTyping(companyId: string): void {
    clearTimeout(timerByCompanyId.get(companyId));
    timerByCompanyId.delete(companyId);
    setTypingUser(companyId, undefined);
  }

  return {
    show(companyId, user) {
      clearTimeout(timerByCompanyId.get(companyId));
      timerByCompanyId.set(
        companyId,
        setTimeout(() => clearTyping(companyId), TYPING_TIMEOUT_MS),
      );
      setTypingUser(companyId, user);
    },

    hide(companyId, userId) {
      if (getTypingUser(companyId)?.id === userId) clearTyping(companyId);
    },

    hideAll() {
      [...timerByCompanyId.keys()].forEach(clearTyping);
    },
  };
}
