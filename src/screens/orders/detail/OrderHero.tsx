import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { t } from '../../../i18n';
import type { OrderDetail, OrderSummary } from '../../../types/orders';
import { formatDate, formatWeekdayDate } from '../../../utils/dates';
import { getStatusPill, isOrderDelayed } from '../../../utils/orders';
import { getOrderEta, getOverdueShipmentEta } from '../arrival';
import { StatusProgress } from './StatusProgress';

function getHeadline(order: OrderSummary): { label?: string; text: string } {
  if (order.status === 'cancelled') return { text: t('orders.detail.cancelled') };
  if (order.status === 'delivered') {
    if (!order.deliveredAt) return { text: t('orders.detail.delivered') };
    return { label: t('orders.detail.arrived'), text: formatWeekdayDate(order.deliveredAt) };
  }
  const eta = getOrderEta(order);
  const text = eta ? formatWeekdayDate(eta) : t('orders.detail.toBeConfirmed');
  return { label: t('orders.detail.estimatedArrival'), text };
}

function LabeledValue({
  label,
  value,
}: {
  label: string;
  value?: string | null;
}): ReactElement | null {
  if (!value) return null;
  return (
    <View accessible style={styles.labeledValue}>
      <Text variant="label">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

interface OrderHeroProps {
  /** A list row until the detail has loaded. */
  order: OrderSummary & Partial<OrderDetail>;
  isManager: boolean;
  children?: ReactNode;
}

export function OrderHero({ order, isManager, children }: OrderHeroProps): ReactElement {
  const headline = getHeadline(order);
  const overdueEta = getOverdueShipmentEta(order);
  const { appNumber, requestedDate } = order;

  return (
    <Panel style={styles.panel}>
      <View style={styles.pills}>
        <Pill {...getStatusPill(order.status)} />
        {isOrderDelayed(order) && <Pill label={t('orders.delayed')} tone="orange" />}
      </View>
      <View accessible>
        {!!headline.label && <Text variant="label">{headline.label}</Text>}
        <Text variant="hero">{headline.text}</Text>
        {!!overdueEta && (
          <Text variant="captionStrong" tone="orange">
            {t('orders.detail.shipmentOverdue', { date: formatDate(overdueEta) })}
          </Text>
        )}
      </View>
      {order.status !== 'cancelled' && <StatusProgress status={order.status} />}
      <View style={styles.values}>
        <LabeledValue
          label={t(isManager ? 'orders.detail.managerPo' : 'orders.detail.customerPo')}
          value={order.poNumber}
        />
        <LabeledValue label={t('orders.detail.ordered')} value={formatDate(order.orderDate)} />
        <LabeledValue
          label={t('orders.detail.requested')}
          value={requestedDate && formatDate(requestedDate)}
        />
        <LabeledValue
          label={t('orders.detail.appNumber')}
          value={appNumber === order.number ? null : appNumber}
        />
        <LabeledValue label={t('orders.detail.shipTo')} value={order.shipTo} />
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  values: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  labeledValue: { minWidth: '33%', maxWidth: '100%', paddingRight: spacing.md },
});
