import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/connectivity';
import { useCloseInquiry } from '../../hooks/inquiries';
import { t } from '../../i18n';
import type { ClaimOutcome, Inquiry } from '../../services/api/inquiries';

const OUTCOMES = ['credit', 'replacement', 'rejected', 'no_action'] as const;

interface OutcomeSheetProps {
  inquiry: Inquiry;
  isVisible: boolean;
  onClose: () => void;
}

/** Closes a claim with an optional outcome, or changes the outcome of a closed one. */
export function OutcomeSheet({ inquiry, isVisible, onClose }: OutcomeSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const closing = useCloseInquiry(inquiry.id);
  const [chosenOutcome, setChosenOutcome] = useState<ClaimOutcome>();
  const outcome = chosenOutcome ?? inquiry.outcome ?? undefined;
  const isClosed = inquiry.status === 'closed';

  return (
    <Sheet
      layout="rows"
      title={t('inquiries.claim.outcome')}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={() => setChosenOutcome(undefined)}
      footer={
        <Button
          label={t(isClosed ? 'common.actions.save' : 'inquiries.detail.close')}
          isBusy={closing.isPending}
          isDimmed={!isOnline}
          onPress={() => closing.submit({ outcome }, { onSuccess: onClose })}
        />
      }
    >
      <Text variant="caption" style={styles.hint}>
        {t('inquiries.detail.outcomeHint')}
      </Text>
      {OUTCOMES.map((value) => (
        <OptionRow
          key={value}
          label={t(`inquiries.outcomes.${value}`)}
          isSelected={value === outcome}
          onPress={() => setChosenOutcome(value === chosenOutcome ? undefined : value)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
