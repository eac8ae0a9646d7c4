import { useState, type ReactElement } from 'react';

import { SelectField, type SelectFieldProps } from '../../components/SelectField';
import { ProductPickerSheet } from '../../containers/ProductPickerSheet';
import { useCachedProductCard, useProduct } from '../../hooks/products';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/format';

interface ProductFieldProps {
  /** The product's id. */
  value: string | null;
  onChange: (productId: string | null) => void;
  error?: string;
}

function SelectedProductField({
  productId,
  ...fieldProps
}: SelectFieldProps & { productId: string }): ReactElement {
  const cachedCard = useCachedProductCard(productId);
  const product = useProduct(productId).data ?? cachedCard;
  return (
    <SelectField
      {...fieldProps}
      value={
        product ? joinDetails(product.name, product.code) : t('inquiries.form.selectedProduct')
      }
    />
  );
}

export function ProductField({ value, onChange, error }: ProductFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const fieldProps = {
    label: t('inquiries.form.product'),
    placeholder: t('inquiries.form.productPlaceholder'),
    error,
    onPress: () => setIsOpen(true),
    onClear: () => onChange(null),
  };

  return (
    <>
      {value ? (
        <SelectedProductField {...fieldProps} productId={value} />
      ) : (
        <SelectField {...fieldProps} />
      )}
      <ProductPickerSheet
        isVisible={isOpen}
        value={value}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
