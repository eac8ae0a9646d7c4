import type {
  OrderDetail,
  OrderEvent,
  OrderLine,
  OrderSummary,
  Shipment,
  ShipmentLine,
  ShippingDocument,
} from '../../src/types/orders';

export function createOrderSummary(overrides: Partial<OrderSummary> = {}): OrderSummary {
  return {
    id: 'order-1',
    number: 'SO-1042',
    companyId: 'company-1',
    company: { id: 'company-1', name: 'Northgate Bakery' },
    orderDate: '2027-01-05',
    status: 'confirmed',
    eta: null,
    nextShipmentEta: null,
    deliveredAt: null,
    poNumber: '4500123',
    firstProductName: 'Waxy Maize Starch',
    lineCount: 1,
    ...overrides,
  };
}

export function createOrderLine(overrides: Partial<OrderLine> = {}): OrderLine {
  return {
    id: 'line-1',
    lineNumber: 1,
    productId: 'product-1',
    productCode: 'ST-2140',
    productName: 'Waxy Maize Starch',
    isProductArchived: false,
    quantity: '12.500',
    unit: 't',
    shippedQuantity: null,
    ...overrides,
  };
}

export function createOrder(overrides: Partial<OrderDetail> = {}): OrderDetail {
  return {
    ...createOrderSummary(),
    appNumber: null,
    shipTo: 'Busan plant',
    requestedDate: null,
    nextStatuses: ['in_production', 'shipped', 'in_transit', 'delivered', 'cancelled'],
    lines: [createOrderLine()],
    shipments: [],
    documents: [],
    history: [],
    ...overrides,
  };
}

export function createShipmentLine(overrides: Partial<ShipmentLine> = {}): ShipmentLine {
  return {
    id: 'shipment-line-1',
    orderLineId: 'line-1',
    productName: 'Waxy Maize Starch',
    quantity: '12.500',
    unit: 't',
    lotNumber: 'L2612-04',
    bestBefore: null,
    ...overrides,
  };
}

export function createShipment(overrides: Partial<Shipment> = {}): Shipment {
  return {
    id: 'shipment-1',
    number: 'SO-1042-1',
    mode: 'ship',
    carrierRef: 'MSKU 704412-3',
    orderId: 'order-1',
    destination: { name: 'Busan plant', lat: null, lng: null },
    eta: null,
    deliveredAt: null,
    isTrackable: false,
    lines: [createShipmentLine()],
    ...overrides,
  };
}

export function createShippingDocument(
  overrides: Partial<ShippingDocument> = {},
): ShippingDocument {
  return {
    id: 'document-1',
    fileName: 'invoice.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 98304,
    orderId: 'order-1',
    kind: 'invoice',
    title: 'Invoice',
    lotNumber: null,
    createdAt: '2027-01-06T09:00:00Z',
    withdrawnAt: null,
    ...overrides,
  };
}

export function createOrderEvent(overrides: Partial<OrderEvent> = {}): OrderEvent {
  return {
    id: 'event-1',
    orderId: 'order-1',
    orderNumber: 'SO-1042',
    kind: 'status_changed',
    from: 'received',
    to: 'confirmed',
    fromEta: null,
    toEta: null,
    shipment: null,
    document: null,
    note: null,
    actor: null,
    at: '2027-01-05T09:00:00Z',
    ...overrides,
  };
}
