import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { QueryBanner, QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useRefreshControl } from '../../containers/useRefreshControl';
import { useSetBookmark } from '../../hooks/bookmarks';
import { useCurrentUser } from '../../hooks/me';
import { useCachedProductCard, useProduct } from '../../hooks/products';
import { t } from '../../i18n';
import { hasErrorStatus } from '../../services/api/apiError';
import type { RootScreenProps } from '../../types/navigation';
import { BookmarkButton } from './BookmarkButton';
import { ProductHero } from './ProductHero';
import { ProductSections } from './ProductSections';

export function ProductDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ProductDetail'>): ReactElement {
  const { productId } = route.params;
  const query = useProduct(productId);
  const cachedCard = useCachedProductCard(productId);
  const refreshControl = useRefreshControl(query);
  const setBookmark = useSetBookmark();
  const isCustomer = useCurrentUser().role === 'customer';
  const product = query.data ?? (hasErrorStatus(query.error, 403, 404) ? undefined : cachedCard);
  const loadState = (
    <QueryView query={query} skeleton={product ? 'rows' : 'detail'}>
      {() => null}
    </QueryView>
  );

  return (
    <Screen>
      <StackHeader
        title={t('products.detail.title')}
        right={product && isCustomer && <BookmarkButton product={product} onChange={setBookmark} />}
      />
      {query.data && <QueryBanner query={query} />}
      {product ? (
        <ScrollBody
          hero={<ProductHero product={product} description={query.data?.description} />}
          refreshControl={refreshControl}
          contentContainerStyle={!query.data && styles.loadState}
        >
          {query.data ? <ProductSections product={query.data} /> : loadState}
        </ScrollBody>
      ) : (
        loadState
      )}
      {product && isCustomer && (
        <ActionBar>
          {!product.isArchived && (
            <Button
              variant="secondary"
              label={t('products.detail.requestSample')}
              onPress={() =>
                navigation.navigate('NewInquiry', { type: 'qa', productId, isSampleRequest: true })
              }
            />
          )}
          <Button
            label={t('products.detail.askQuestion')}
            onPress={() => navigation.navigate('NewInquiry', { type: 'qa', productId })}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loadState: { padding: 0 },
});
