import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  tones,
  typography,
  type ColorName,
  type Tone,
} from '../constants/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Overrides `color` with the tone's foreground. */
  tone?: Tone;
  align?: 'center' | 'right';
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' || variant === 'label' ? 'textSecondary' : 'text',
  tone,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: tone ? tones[tone].foreground : colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
