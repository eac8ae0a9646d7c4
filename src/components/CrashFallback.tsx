import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import { t } from '../i18n';
import { EmptyState } from './EmptyState';

interface CrashFallbackProps {
  resetErrorBoundary: () => void;
}

/** The error boundary's `FallbackComponent`. It requires no provider. */
export function CrashFallback({ resetErrorBoundary }: CrashFallbackProps): ReactElement {
  return (
    <View style={styles.page}>
      <EmptyState
        icon="warning-outline"
        tone="orange"
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
        action={{ label: t('common.crash.action'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
