import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, opacities } from '../constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` tints the background, for rows and cards. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with pressed feedback and the button role by default. */
export function Touchable({
  feedback = 'opacity',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({
  opacity: { opacity: opacities.pressed },
  highlight: { backgroundColor: colors.track },
});
