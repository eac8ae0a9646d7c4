import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../constants/theme';

interface ScreenProps {
  children: ReactNode;
  background?: 'page' | 'surface';
  /**
   * Shrinks the screen above the keyboard, for a thread whose composer pads itself by the bottom
   * inset. Forms use ScrollBody and ActionBar instead.
   */
  avoidsKeyboard?: boolean;
}

export function Screen({
  children,
  background = 'page',
  avoidsKeyboard = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const style = [styles.screen, { backgroundColor: colors[background] }];

  if (!avoidsKeyboard) return <View style={style}>{children}</View>;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
