import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';

/**
 * False inside a hidden `Activity`. On Android a modal is a window of its own, which would stay on
 * screen while its parent has `display: none`.
 */
export const ScreenVisibilityContext = createContext(true);

interface ModalWindowProps {
  isVisible?: boolean;
  accessibilityLabel: string;
  /** Android back. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent native modal that extends below the system bars. */
export function ModalWindow({
  isVisible = true,
  accessibilityLabel,
  onRequestClose,
  children,
}: ModalWindowProps): ReactElement {
  const isScreenVisible = useContext(ScreenVisibilityContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible && isScreenVisible}
      aria-label={accessibilityLabel}
      onRequestClose={() => onRequestClose()}
    >
      {children}
    </Modal>
  );
}
