import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface PickerSheetProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Holds a date or time control that has no dialog of its own. */
export function PickerSheet({
  title,
  onConfirm,
  onCancel,
  children,
}: PickerSheetProps): ReactElement {
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.actions.done')} onPress={onConfirm} />}
    >
      <View style={styles.control}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center' },
});
