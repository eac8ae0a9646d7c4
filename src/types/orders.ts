import type { QueryParams, Schemas } from './api';

export type OrderStatus = Schemas['OrderStatus'];
export type OrderSummary = Schemas['OrderSummary'];
export type OrderDetail = Schemas['OrderDetail'];
export type OrderLine = Schemas['OrderLine'];
export type OrderEvent = Schemas['OrderEvent'];
export type Shipment = Schemas['Shipment'];
export type ShipmentLine = Schemas['ShipmentLine'];
export type ShippingDocument = Schemas['ShippingDocument'];
export type OrderStatusChange = Schemas['OrderStatusChangeRequest'];
export type OrderEtaChange = Schemas['OrderEtaChangeRequest'];
export type OrderFilters = Omit<QueryParams<'/orders'>, 'cursor'>;
