import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, tones, type ColorName, type Tone } from '../constants/theme';
import type { IconName } from '../types/ui';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the tone's foreground. */
  tone?: Tone;
}

/** Hidden from screen readers: the surrounding control or text provides the label. */
export function Icon({ name, size = 20, color = 'text', tone }: IconProps): ReactElement {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].foreground : colors[color]}
    />
  );
}
