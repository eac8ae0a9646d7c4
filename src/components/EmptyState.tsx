import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../constants/theme';
import type { IconName, LabeledAction } from '../types/ui';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: LabeledAction;
  /** A smaller layout for use inside a card or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconBadge icon={icon} tone={tone} size={isCompact ? 48 : 80} />
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'row' : 'header'} align="center">
          {title}
        </Text>
        {!!hint && (
          <Text variant={isCompact ? 'caption' : 'body'} color="textSecondary" align="center">
            {hint}
          </Text>
        )}
      </View>
      {action && (
        <Button {...action} variant={isCompact ? 'text' : 'primary'} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  compact: { gap: spacing.sm },
  texts: { maxWidth: 300, gap: spacing.xs },
  button: { minWidth: 200, paddingHorizontal: spacing.lg },
});
