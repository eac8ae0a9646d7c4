import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { QueryList } from '../../containers/QueryList';
import { StackHeader } from '../../containers/StackHeader';
import { useBrowseProductsAction } from '../../containers/useBrowseProductsAction';
import { useBookmarks, useSetBookmark } from '../../hooks/bookmarks';
import { t } from '../../i18n';
import type { ProductCard } from '../../services/api/products';
import { checkOnline } from '../../services/networkToasts';
import type { RootScreenProps } from '../../types/navigation';
import { showInfoToast } from '../../utils/toast';
import { BookmarkRow } from './BookmarkRow';

export function BookmarksScreen({ navigation }: RootScreenProps<'Bookmarks'>): ReactElement {
  const bookmarks = useBookmarks();
  const setBookmark = useSetBookmark();
  const browseAction = useBrowseProductsAction();

  function removeBookmark(product: ProductCard): void {
    if (!checkOnline()) return;
    setBookmark(product, false);
    showInfoToast(t('products.bookmarks.removed'), {
      icon: 'star-outline',
      action: { label: t('common.actions.undo'), onPress: () => setBookmark(product, true) },
    });
  }

  return (
    <Screen>
      <StackHeader title={t('products.bookmarks.title')} />
      <QueryList
        layout="cards"
        query={bookmarks}
        getKey={(product) => product.id}
        renderItem={(product) => (
          <BookmarkRow
            product={product}
            onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
            onRemove={() => removeBookmark(product)}
          />
        )}
        empty={{
          icon: 'star-outline',
          title: t('products.bookmarks.empty.title'),
          hint: t('products.bookmarks.empty.hint'),
          action: browseAction,
        }}
      />
    </Screen>
  );
}
