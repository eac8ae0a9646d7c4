import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { t } from '../i18n';
import type { LabeledAction } from '../types/ui';
import { closeDialog, isDialogOpen } from '../utils/dialog';
import { Button } from './Button';
import { InlineDialogHost } from './DialogHost';
import { ModalWindow } from './ModalWindow';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Runs after the sheet has left the screen. iOS cannot present a system picker before that. */
  onClosed?: () => void;
  /** A text button beside the title. */
  action?: LabeledAction;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** `form` pads and spaces its children, `rows` is for ListRows, `list` for a virtualized list. */
  layout?: 'form' | 'rows' | 'list';
  children: ReactNode;
}

/** A modal unmounts its children once it is dismissed; its own `onDismiss` is limited to iOS. */
function UnmountListener({ onUnmount }: { onUnmount?: () => void }): null {
  const notifyUnmount = useEffectEvent(() => onUnmount?.());
  useEffect(() => () => notifyUnmount(), []);
  return null;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  onClosed,
  layout = 'form',
  // A full-height sheet leaves little scrim to tap.
  action = layout === 'list' ? { label: t('common.actions.cancel'), onPress: onClose } : undefined,
  footer,
  children,
}: SheetProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="header" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" />}
    </View>
  );

  return (
    <ModalWindow
      isVisible={isVisible}
      accessibilityLabel={title}
      onRequestClose={() => (isDialogOpen() ? closeDialog(false) : onClose())}
    >
      <InlineDialogHost>
        <SheetPanel header={header} isFullHeight={layout === 'list'} onClose={onClose}>
          {layout === 'list' ? (
            children
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={layout === 'form' && styles.form}
            >
              {children}
            </ScrollView>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </SheetPanel>
      </InlineDialogHost>
      <ToastHost isInModal />
      <UnmountListener onUnmount={onClosed} />
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  form: { gap: spacing.lg, paddingHorizontal: sizes.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.lg },
});
