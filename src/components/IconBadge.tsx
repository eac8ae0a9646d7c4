import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '../constants/theme';
import type { IconName } from '../types/ui';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'blue', size = 40 }: IconBadgeProps): ReactElement {
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
