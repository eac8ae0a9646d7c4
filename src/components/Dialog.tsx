import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { t } from '../i18n';
import { closeDialog, type DialogOptions } from '../utils/dialog';
import { Button } from './Button';
import { Text } from './Text';

/** The scrim and the card of a confirmation. Open one with `showConfirmDialog`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.actions.cancel'),
  isDestructive,
}: DialogOptions): ReactElement {
  useEffect(() => {
    // An open keyboard would cover the buttons.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.scrim} onAccessibilityEscape={() => closeDialog(false)}>
      <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
        <Text role="heading" variant="header" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" onPress={() => closeDialog(false)} />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});
