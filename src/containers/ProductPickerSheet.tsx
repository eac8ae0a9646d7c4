import { useState, type ReactElement } from 'react';

import { useProductSearch } from '../hooks/products';
import { useSearchQuery } from '../hooks/useSearchQuery';
import { t } from '../i18n';
import type { ProductSummary } from '../services/api/products';
import type { SelectOption } from '../types/ui';
import { joinDetails } from '../utils/format';
import { SearchSelectSheet } from './SearchSelectSheet';

interface ProductPickerSheetProps {
  isVisible: boolean;
  title?: string;
  /** The selected product's id. */
  value?: string | null;
  onSelect: (product: ProductSummary) => void;
  onClose: () => void;
}

function getOption({ id, name, code, form }: ProductSummary): SelectOption {
  return { value: id, label: name, description: joinDetails(code, form) };
}

/** Selects one product of the catalog, then closes. Keep it mounted and toggle `isVisible`. */
export function ProductPickerSheet({
  title = t('products.picker.title'),
  ...sheetProps
}: ProductPickerSheetProps): ReactElement {
  const [text, setText] = useState('');
  const search = useProductSearch({ q: useSearchQuery(text) }, sheetProps.isVisible);
  return (
    <SearchSelectSheet<ProductSummary>
      {...sheetProps}
      title={title}
      search={{ value: text, onChangeText: setText, placeholder: t('products.searchPlaceholder') }}
      query={{ ...search, data: search.data?.products }}
      getOption={getOption}
    />
  );
}
