import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '../constants/theme';

/** Whether the system's text size requires side-by-side content to stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
