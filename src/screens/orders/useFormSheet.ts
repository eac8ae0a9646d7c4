import { useState } from 'react';

interface FormSheetState {
  /** Changes on each `open`. As the sheet's `key`, it resets the sheet's fields. */
  key: number;
  isVisible: boolean;
  open: () => void;
  close: () => void;
}

export function useFormSheet(): FormSheetState {
  const [state, setState] = useState({ key: 0, isVisible: false });
  return {
    ...state,
    open: () => setState(({ key }) => ({ key: key + 1, isVisible: true })),
    close: () => setState(({ key }) => ({ key, isVisible: false })),
  };
}
