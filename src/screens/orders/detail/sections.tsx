import type { CardSection } from '../../../components/CardList';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { t } from '../../../i18n';
import type { OrderDetail } from '../../../types/orders';
import type { LabeledAction } from '../../../types/ui';
import { DocumentRow } from './DocumentRow';
import { HistoryRow } from './HistoryRow';
import { ItemRow } from './ItemRow';
import { isSameLot } from './lots';
import { ShipmentLineRow } from './ShipmentLineRow';
import { ShipmentRow } from './ShipmentRow';

interface SectionOptions {
  isManager: boolean;
  addAction?: LabeledAction;
}

export function buildItemSection({ lines, shipments }: OrderDetail): CardSection {
  const shipmentLines = shipments.flatMap((shipment) => shipment.lines);
  return {
    key: 'items',
    title: t('orders.items.title'),
    rows: lines.map((line) => <ItemRow key={line.id} line={line} shipmentLines={shipmentLines} />),
    collapse: { rowCount: 5, label: t('orders.items.showAll', { count: lines.length }) },
  };
}

function buildEmptyRows(name: 'documents' | 'shipments'): CardSection['rows'] {
  const icon = name === 'documents' ? 'document-text-outline' : 'cube-outline';
  return [
    <ListRow
      key="empty"
      left={<IconBadge icon={icon} tone="neutral" />}
      title={t(`orders.${name}.emptyTitle`)}
      subtitle={t(`orders.${name}.emptyHint`)}
    />,
  ];
}

/** Certificates come first, because they are the documents that users open an order for. */
export function buildDocumentSection(
  { documents, shipments, status }: OrderDetail,
  { isManager, addAction }: SectionOptions,
): CardSection {
  const shipmentLines = shipments.flatMap((shipment) => shipment.lines);
  const rows = [
    ...documents.filter(({ kind }) => kind === 'coa'),
    ...documents.filter(({ kind }) => kind !== 'coa'),
  ].map((document) => (
    <DocumentRow
      key={document.id}
      document={document}
      productName={shipmentLines.find((line) => isSameLot(line, document))?.productName}
      isManager={isManager}
    />
  ));
  const showsPrompt = rows.length === 0 && (isManager || status !== 'cancelled');
  return {
    key: 'documents',
    title: t('orders.documents.title'),
    action: addAction,
    rows: showsPrompt ? buildEmptyRows('documents') : rows,
    collapse: { rowCount: 6, label: t('orders.documents.showAll', { count: rows.length }) },
  };
}

/** One card per shipment, below one title. Undelivered shipments come first. */
export function buildShipmentSections(
  { shipments, documents }: OrderDetail,
  { isManager, addAction }: SectionOptions,
): CardSection[] {
  const heading = { title: t('orders.shipments.title'), action: addAction };
  if (shipments.length === 0 && addAction) {
    return [{ key: 'shipments', ...heading, rows: buildEmptyRows('shipments') }];
  }
  const sortedShipments = [
    ...shipments.filter(({ deliveredAt }) => !deliveredAt),
    ...shipments.filter(({ deliveredAt }) => deliveredAt),
  ];
  return sortedShipments.map((shipment, index) => ({
    key: shipment.id,
    ...(index === 0 && heading),
    rows: [
      <ShipmentRow key="shipment" shipment={shipment} isManager={isManager} />,
      ...shipment.lines.map((line) => (
        <ShipmentLineRow key={line.id} line={line} documents={documents} />
      )),
    ],
    collapse: { rowCount: 4, label: t('orders.items.showAll', { count: shipment.lines.length }) },
  }));
}

export function buildHistorySection({ history }: OrderDetail): CardSection {
  return {
    key: 'history',
    title: t('orders.history.title'),
    rows: history.map((event, index) => (
      <HistoryRow
        key={event.id}
        event={event}
        isNewest={index === 0}
        isOldest={index === history.length - 1}
      />
    )),
    collapse: { rowCount: 6, label: t('orders.history.showAll', { count: history.length }) },
    hasDividers: false,
  };
}
