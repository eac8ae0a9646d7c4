import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useIsOnline } from '../../hooks/connectivity';
import { t } from '../../i18n';
import type { ProductCard } from '../../services/api/products';

interface BookmarkButtonProps {
  product: ProductCard;
  onChange: (product: ProductCard, isBookmarked: boolean) => void;
}

export function BookmarkButton({ product, onChange }: BookmarkButtonProps): ReactElement {
  const { name, isBookmarked } = product;
  const labelKey = isBookmarked ? 'products.bookmarks.remove' : 'products.bookmarks.add';
  return (
    <IconButton
      icon={isBookmarked ? 'star' : 'star-outline'}
      color={isBookmarked ? 'amber' : 'textSecondary'}
      accessibilityLabel={t(labelKey, { name })}
      isDimmed={!useIsOnline()}
      onPress={() => onChange(product, !isBookmarked)}
    />
  );
}
