import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, tones, type Tone } from '../constants/theme';
import type { IconName, LabeledAction } from '../types/ui';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
}

/** A full-width notice below the header. */
export function Banner({ icon, message, tone = 'orange', action }: BannerProps): ReactElement {
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="captionStrong" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
});
