import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, spacing } from '../constants/theme';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input in the app's font that fills its row. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactElement {
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No `lineHeight`: it misaligns single-line input text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
