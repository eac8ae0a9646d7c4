import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import type { LabeledAction } from '../types/ui';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionLabelProps {
  title: string;
  action?: LabeledAction;
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Text role="heading" variant="label" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => void action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color="accent" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Section({
  children,
  ...labelProps
}: SectionLabelProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 2,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  // The negative margin gives the action a full touch target without making the label taller.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -14,
  },
});
