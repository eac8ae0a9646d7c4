import type { Tone } from '../constants/theme';
import { t } from '../i18n';
import type { OrderEvent, OrderStatus } from '../types/orders';
import type { IconName } from '../types/ui';
import { formatDate } from './dates';
import { joinDetails } from './format';
import { getShipmentName, getStatusLabel, getStatusTone } from './orders';

/** `history` is inside one order. `feed` mixes orders, so its titles name the order. */
type EventContext = 'history' | 'feed';

interface EventDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Excludes the event's time. Can be empty. */
  detail: string;
}

type EventHeading = Omit<EventDescription, 'detail'>;
type RecordEventKind = Exclude<OrderEvent['kind'], 'status_changed' | 'eta_changed'>;

const ICON_BY_STATUS: Record<OrderStatus, IconName> = {
  received: 'file-tray-outline',
  confirmed: 'checkmark-circle-outline',
  in_production: 'flask-outline',
  shipped: 'cube-outline',
  in_transit: 'navigate-outline',
  delivered: 'checkmark',
  cancelled: 'close',
};

const APPEARANCE_BY_KIND: Record<RecordEventKind, Pick<EventDescription, 'icon' | 'tone'>> = {
  shipment_added: { icon: 'cube-outline', tone: 'purple' },
  shipment_corrected: { icon: 'create-outline', tone: 'neutral' },
  shipment_delivered: { icon: 'checkmark', tone: 'green' },
  shipment_voided: { icon: 'close', tone: 'red' },
  document_added: { icon: 'document-text-outline', tone: 'blue' },
  document_withdrawn: { icon: 'document-outline', tone: 'neutral' },
};

function describeStatusChange(event: OrderEvent, context: EventContext): EventHeading {
  const status = event.to ?? 'received';
  const title =
    context === 'history'
      ? getStatusLabel(status)
      : t(`orders.events.feed.status.${status}`, { number: event.orderNumber });
  return { icon: ICON_BY_STATUS[status], tone: getStatusTone(status), title };
}

function describeEtaChange(event: OrderEvent, context: EventContext): EventHeading {
  const { fromEta, toEta, orderNumber: number } = event;
  const changeKind = fromEta ? 'etaMoved' : 'etaSet';
  const title = toEta
    ? t(`orders.events.${context}.${changeKind}`, { number, date: formatDate(toEta) })
    : t(`orders.events.${context}.etaCleared`, { number });
  const isEarlierOrNew = toEta !== null && (fromEta === null || toEta < fromEta);
  return { icon: 'time-outline', tone: isEarlierOrNew ? 'blue' : 'orange', title };
}

function describeHeading(event: OrderEvent, context: EventContext): EventHeading {
  if (event.kind === 'status_changed') return describeStatusChange(event, context);
  if (event.kind === 'eta_changed') return describeEtaChange(event, context);
  const title = t(`orders.events.${context}.${event.kind}`, { number: event.orderNumber });
  return { ...APPEARANCE_BY_KIND[event.kind], title };
}

export function describeOrderEvent(event: OrderEvent, context: EventContext): EventDescription {
  const { document, shipment, fromEta, toEta, note } = event;
  const detail = joinDetails(
    document?.title,
    document?.lotNumber && t('orders.lot', { lot: document.lotNumber }),
    shipment && getShipmentName(shipment),
    shipment && toEta && t('orders.eta', { date: formatDate(toEta) }),
    fromEta && t(`orders.events.${context}.previousEta`, { date: formatDate(fromEta) }),
    note,
  );
  return { ...describeHeading(event, context), detail };
}
