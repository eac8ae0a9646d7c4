import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing, type ColorName } from '../../constants/theme';
import { t } from '../../i18n';
import type { DeliveryStatus } from '../../types/thread';
import type { IconName, LabeledAction } from '../../types/ui';

const STATUS_ICONS: Record<DeliveryStatus, { name: IconName; color: ColorName }> = {
  sending: { name: 'time-outline', color: 'textSecondary' },
  sent: { name: 'checkmark', color: 'textSecondary' },
  read: { name: 'checkmark-done', color: 'accent' },
  failed: { name: 'alert-circle', color: 'danger' },
};

function InlineAction({ label, onPress }: LabeledAction): ReactElement {
  return (
    <Touchable onPress={() => void onPress()} style={styles.action}>
      <Text variant="captionStrong" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

interface DeliveryStatusLineProps {
  status: DeliveryStatus;
  errorMessage?: string;
  onRetry: () => void;
  onDelete: () => void;
}

export function DeliveryStatusLine({
  status,
  errorMessage,
  onRetry,
  onDelete,
}: DeliveryStatusLineProps): ReactElement {
  const isFailed = status === 'failed';
  return (
    <>
      {!!errorMessage && (
        <Text variant="caption" color="danger" align="right">
          {errorMessage}
        </Text>
      )}
      <View style={[styles.line, isFailed && styles.lineWithActions]}>
        <Icon {...STATUS_ICONS[status]} size={16} />
        <Text
          role={isFailed ? 'alert' : undefined}
          variant={isFailed ? 'captionStrong' : 'caption'}
          color={isFailed ? 'danger' : 'textSecondary'}
        >
          {t(`messaging.status.${status}`)}
        </Text>
        {isFailed && <InlineAction label={t('messaging.delete')} onPress={onDelete} />}
        {isFailed && <InlineAction label={t('common.actions.retry')} onPress={onRetry} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  lineWithActions: { marginVertical: -spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
});
