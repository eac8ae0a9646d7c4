import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../constants/theme';

/** Keeps the focused field and its error above an ActionBar that rests on the keyboard. */
const KEYBOARD_CLEARANCE = 104;

interface ScrollBodyProps extends Pick<
  ScrollViewProps,
  'refreshControl' | 'contentContainerStyle'
> {
  children: ReactNode;
  /** Full-width content above the padded children. */
  hero?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling content of a detail screen or a form, with gutters and gaps between children. */
export function ScrollBody({
  children,
  hero,
  refreshControl,
  contentContainerStyle,
  ref,
}: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.container, { paddingBottom: insets.bottom }]}
    >
      {hero}
      <View style={[styles.content, contentContainerStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: sizes.gutter, paddingBottom: spacing.xl },
});
