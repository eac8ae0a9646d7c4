import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** The error of a field or of a whole form. Renders nothing without a message. */
export function FieldError({ message }: { message?: string }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="captionStrong" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
