import { useEffect } from 'react';
import Toast from 'react-native-toast-message';

/**
 * Hides a failed write's Retry toast at the next submit and on unmount. Retry repeats the failed
 * variables, which would send content that the user has since replaced or discarded.
 */
export function useRetryToastExpiry(error: Error | null): void {
  useEffect(() => (error ? () => Toast.hide() : undefined), [error]);
}
