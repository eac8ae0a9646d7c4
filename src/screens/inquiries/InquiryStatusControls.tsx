import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/connectivity';
import { useCloseInquiry } from '../../hooks/inquiries';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';
import type { Inquiry } from '../../services/api/inquiries';
import { checkOnline } from '../../services/networkToasts';
import { showConfirmDialog } from '../../utils/dialog';

interface InquiryStatusControlsProps {
  inquiry: Inquiry;
  onChooseOutcome: () => void;
}

/** Follows the last message: what happens next, and the actions that the status allows. */
export function InquiryStatusControls({
  inquiry: { id, type, status, outcome, canClose },
  onChooseOutcome,
}: InquiryStatusControlsProps): ReactElement {
  const isOnline = useIsOnline();
  const isManager = useCurrentUser().role === 'manager';
  const closing = useCloseInquiry(id);
  const canRecordOutcome = isManager && type === 'cc';
  const closedHint = t(`inquiries.detail.closedHint.${isManager ? 'manager' : 'customer'}`);

  async function confirmClose(): Promise<void> {
    if (!checkOnline()) return;
    if (canRecordOutcome) return onChooseOutcome();
    const isConfirmed = await showConfirmDialog({
      title: t('inquiries.detail.closeTitle'),
      message: closedHint,
      confirmLabel: t('inquiries.detail.close'),
      cancelLabel: t('inquiries.detail.keepOpen'),
    });
    if (isConfirmed) closing.submit({});
  }

  if (status === 'closed') {
    return (
      <View style={styles.container}>
        <IconBadge icon="checkmark-done" tone="green" size={32} />
        <View>
          <Text variant="captionStrong" align="center">
            {outcome
              ? t('inquiries.detail.closedWithOutcome', {
                  outcome: t(`inquiries.outcomes.${outcome}`),
                })
              : t('inquiries.detail.closed')}
          </Text>
          <Text variant="caption" align="center">
            {closedHint}
          </Text>
        </View>
        {canRecordOutcome && (
          <Button
            variant="text"
            label={t(`inquiries.detail.${outcome ? 'changeOutcome' : 'recordOutcome'}`)}
            onPress={onChooseOutcome}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {!isManager && (
        <Text variant="caption" align="center">
          {t(`inquiries.detail.${status === 'open' ? 'awaitingReply' : 'resolvedPrompt'}`)}
        </Text>
      )}
      {canClose && (
        <View style={styles.closeButton}>
          <Button
            variant="secondary"
            icon="checkmark-done"
            label={t('inquiries.detail.close')}
            isBusy={closing.isPending}
            isDimmed={!isOnline}
            onPress={() => void confirmClose()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { minWidth: 180 },
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
