import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ScrollBody } from '../../../components/ScrollBody';
import { t } from '../../../i18n';
import type { OrderPlacement } from '../../../services/api/orderPlacement';

const OUTCOMES = {
  created: { icon: 'checkmark', tone: 'green', titleKey: 'title', hintKey: 'hint' },
  repeated: { icon: 'checkmark', tone: 'green', titleKey: 'repeatTitle', hintKey: 'repeatHint' },
  outdated: { icon: 'alert', tone: 'orange', titleKey: 'repeatTitle', hintKey: 'changedHint' },
} as const;

interface OrderConfirmationProps {
  placement: OrderPlacement;
  onViewOrder: () => void;
}

export function OrderConfirmation({
  placement: { order, outcome },
  onViewOrder,
}: OrderConfirmationProps): ReactElement {
  const { icon, tone, titleKey, hintKey } = OUTCOMES[outcome];
  const title = t(`orderForm.sent.${titleKey}`, { number: order.number });
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <ScrollBody>
      <EmptyState
        icon={icon}
        tone={tone}
        title={title}
        hint={t(`orderForm.sent.${hintKey}`)}
        action={{ label: t('orderForm.sent.viewOrder'), onPress: onViewOrder }}
      />
    </ScrollBody>
  );
}
