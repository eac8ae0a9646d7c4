import { useEffect, useId, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { t } from '../i18n';
import { closeDialog, registerDialogHost, useDialogStore } from '../utils/dialog';
import { Button } from './Button';
import { Text } from './Text';

/** Mounted at the root and inside each sheet: iOS presents a modal only from the topmost one. */
export function DialogHost(): ReactElement | null {
  const hostId = useId();
  const request = useDialogStore((state) =>
    state.hostIds.at(-1) === hostId ? state.request : null,
  );

  useEffect(() => registerDialogHost(hostId), [hostId]);

  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.actions.cancel') } = request;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => closeDialog(false)}
    >
      <View style={styles.scrim}>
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
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="secondary" onPress={() => closeDialog(false)} />
            )}
          </View>
        </ScrollView>
      </View>
    </Modal>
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
