import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import { restoreToast, type ToastContent } from '../utils/toast';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar, the action bar and the composer. */
const BOTTOM_OFFSET = 80;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastView({ props: content, hide }: ToastConfigParams<ToastContent>): ReactElement {
  const { message, detail, icon, action, onPress } = content;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
  }, [message, detail]);

  function hideAndRun(callback?: () => void): void {
    hide();
    callback?.();
  }

  return (
    <View role="alert" style={styles.toast}>
      <Touchable onPress={() => hideAndRun(onPress)} style={styles.content}>
        <Icon name={icon} color="onAccent" />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color="onAccent">
            {message}
          </Text>
          {!!detail && (
            <Text variant="caption" color="border" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
        {onPress && !action && <Icon name="chevron-forward" size={18} color="border" />}
      </Touchable>
      {action && (
        <Touchable onPress={() => hideAndRun(action.onPress)} style={styles.action}>
          <Text variant="bodyStrong" color="accentLight">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// The library renders the `success` type before the first toast, and keeps a hidden toast mounted.
const toastConfig: ToastConfig = {
  success: () => null,
  default: (params: ToastConfigParams<ToastContent>) =>
    params.isVisible ? <ToastView {...params} /> : null,
};

/** Mounted at the root and inside each native modal, which would cover the root's toast. */
export function ToastHost({ isInModal = false }: { isInModal?: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library's own keyboard avoidance is limited to iOS.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  useEffect(() => (isInModal ? restoreToast : undefined), [isInModal]);

  return (
    <Toast
      config={toastConfig}
      position={isInModal ? 'top' : 'bottom'}
      topOffset={insets.top + spacing.sm}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
      avoidKeyboard={false}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    marginHorizontal: sizes.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.overlay,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: sizes.rowPadding,
  },
  texts: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
