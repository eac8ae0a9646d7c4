import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import { ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/Section';
import { QueryList } from '../../containers/QueryList';
import { TabHeader } from '../../containers/TabHeader';
import { useSetBookmark } from '../../hooks/bookmarks';
import { useProductFacets, useProductSearch } from '../../hooks/products';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { t } from '../../i18n';
import type { ProductCard } from '../../services/api/products';
import type { TabScreenProps } from '../../types/navigation';
import { FilterChip } from './FilterChip';
import { EMPTY_SELECTION, FILTER_NAMES } from './filterSelection';
import { ProductRow } from './ProductRow';

export function ProductSearchScreen({ navigation }: TabScreenProps<'Products'>): ReactElement {
  const [text, setText] = useState('');
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const q = useSearchQuery(text);
  const search = useProductSearch({ q, ...selection });
  const facets = useProductFacets({ q, ...selection });
  const setBookmark = useSetBookmark();
  const listRef = useRef<FlatList<ProductCard>>(null);
  const isFiltered = !!q || FILTER_NAMES.some((name) => selection[name].length > 0);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [q, selection]);

  function clearFilters(): void {
    setText('');
    setSelection(EMPTY_SELECTION);
  }

  const clearAction = { label: t('common.actions.clearFilters'), onPress: clearFilters };
  const noMatch = {
    title: t('products.noMatch.title'),
    hint: t('products.noMatch.hint'),
    onClear: clearFilters,
  };
  // After the filters are cleared, the previous empty result must not show as an empty catalog.
  const isEmptyPlaceholder = search.isPlaceholderData && search.data.totalCount === 0;
  const products = isEmptyPlaceholder && !isFiltered ? undefined : search.data?.products;

  return (
    <Screen>
      <TabHeader title={t('products.title')} />
      <Panel variant="toolbar">
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('products.searchPlaceholder')}
          right={
            <IconButton
              variant="tinted"
              icon="star-outline"
              accessibilityLabel={t('products.bookmarks.title')}
              onPress={() => navigation.navigate('Bookmarks')}
            />
          }
        />
        <ChipRow>
          {FILTER_NAMES.map((name) => (
            <FilterChip
              key={name}
              name={name}
              facets={facets}
              values={selection[name]}
              onChange={(values) => setSelection({ ...selection, [name]: values })}
            />
          ))}
        </ChipRow>
      </Panel>
      <QueryList
        ref={listRef}
        layout="cards"
        query={{ ...search, data: products }}
        getKey={(product) => product.id}
        renderItem={(product) => (
          <ProductRow
            product={product}
            onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
            onBookmarkChange={setBookmark}
          />
        )}
        header={
          <SectionLabel
            title={t('products.count', { count: search.data?.totalCount ?? 0 })}
            action={isFiltered ? clearAction : undefined}
          />
        }
        empty={{
          icon: 'flask-outline',
          title: t('products.empty.title'),
          hint: t('products.empty.hint'),
        }}
        noMatch={isFiltered ? noMatch : undefined}
      />
    </Screen>
  );
}
