import { useState, type ReactElement } from 'react';

import { SelectField } from '../../components/SelectField';
import { SearchSelectSheet } from '../../containers/SearchSelectSheet';
import { useCachedOrderSummary, useOrder, useOrders } from '../../hooks/orders';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { t } from '../../i18n';
import type { OrderSummary } from '../../types/orders';
import type { SelectOption } from '../../types/ui';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/format';

interface OrderFieldProps {
  /** The order's id. */
  value: string | null;
  onChange: (orderId: string) => void;
  error?: string;
}

function getOption(order: OrderSummary): SelectOption {
  const { id, number, orderDate, poNumber, firstProductName } = order;
  const poLabel = poNumber && t('inquiries.form.poNumber', { poNumber });
  return {
    value: id,
    label: number,
    description: joinDetails(formatDate(orderDate), poLabel, firstProductName),
  };
}

function formatSelectedOrder(order?: OrderSummary): string {
  return order
    ? joinDetails(order.number, formatDate(order.orderDate))
    : t('inquiries.form.selectedOrder');
}

export function OrderField({ value, onChange, error }: OrderFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const orders = useOrders({ q: useSearchQuery(searchText) });
  const order = useOrder(value ?? undefined).data;
  const cachedSummary = useCachedOrderSummary(value ?? '');

  return (
    <>
      <SelectField
        label={t('inquiries.form.order')}
        placeholder={t('inquiries.form.orderPlaceholder')}
        value={value && formatSelectedOrder(order ?? cachedSummary)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <SearchSelectSheet<OrderSummary>
        isVisible={isOpen}
        title={t('inquiries.form.orderPlaceholder')}
        search={{
          value: searchText,
          onChangeText: setSearchText,
          placeholder: t('inquiries.form.orderSearch'),
        }}
        query={orders}
        getOption={getOption}
        value={value}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
