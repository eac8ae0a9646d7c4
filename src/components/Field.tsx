import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={error} />
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

interface FieldBoxProps {
  children: ReactNode;
  variant?: 'boxed' | 'underlined';
  isFocused?: boolean;
  hasError: boolean;
}

/** The border of an input. An inset shadow thickens it, so that focus causes no layout shift. */
export function FieldBox({
  children,
  variant = 'boxed',
  isFocused = false,
  hasError,
}: FieldBoxProps): ReactElement {
  const borderColor = hasError ? colors.danger : colors.accent;
  const shadowGeometry = variant === 'boxed' ? '0 0 0 1px' : '0 -1px 0 0';
  const emphasis = { borderColor, boxShadow: `inset ${shadowGeometry} ${borderColor}` };
  return (
    <View style={[styles.box, styles[variant], (isFocused || hasError) && emphasis]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderColor: colors.controlBorder,
  },
  boxed: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  underlined: { borderBottomWidth: 1 },
});
