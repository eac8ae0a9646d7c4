import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { GroupItem } from '../components/Card';
import { EmptyState, type EmptyStateProps } from '../components/EmptyState';
import { SectionLabel } from '../components/Section';
import { Spinner } from '../components/Spinner';
import { sizes, spacing } from '../constants/theme';
import { t } from '../i18n';
import { QueryView, type QueryState } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

/** A query of items. The paging members exist on an infinite query. */
export interface ListQuery<Item> extends QueryState<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Item> {
  query: ListQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same title form one labeled group. */
  getSectionTitle?: (item: Item) => string;
  /** `group` joins rows into cards, `cards` gives each row its own, `plain` adds no surface. */
  layout?: 'group' | 'cards' | 'plain';
  /** Scrolls with the items. Hidden while the list is empty. */
  header?: ReactElement;
  empty: EmptyStateProps;
  /** Pass it while a search or filter is active: it replaces `empty`. */
  noMatch?: { title: string; hint?: string; onClear: () => void };
  ref?: Ref<FlatList<Item>>;
}

function PagingFooter({ query }: { query: ListQuery<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage) return <Spinner style={styles.spinner} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="text"
      label={t('common.actions.loadMore')}
      onPress={() => void query.fetchNextPage?.()}
    />
  );
}

/** A virtualized list with every query state, pull to refresh and loading on scroll. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  getSectionTitle,
  layout = 'group',
  header,
  empty,
  noMatch,
  ref,
}: QueryListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query);
  const emptyState: EmptyStateProps = noMatch
    ? {
        icon: 'search-outline',
        title: noMatch.title,
        hint: noMatch.hint,
        action: { label: t('common.actions.clearFilters'), onPress: noMatch.onClear },
      }
    : empty;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isPlaceholderData) {
      void query.fetchNextPage?.();
    }
  }

  function renderRow(item: Item, index: number): ReactElement {
    if (layout === 'plain') return renderItem(item);

    const sectionTitle = getSectionTitle?.(item);
    const isSameSection = (neighbor?: Item): boolean =>
      neighbor !== undefined && getSectionTitle?.(neighbor) === sectionTitle;
    const startsSection = !isSameSection(query.data?.[index - 1]);
    const endsSection = !isSameSection(query.data?.[index + 1]);
    const isCard = layout === 'cards';
    return (
      <View style={[isCard && styles.card, endsSection && styles.sectionEnd]}>
        {startsSection && !!sectionTitle && <SectionLabel title={sectionTitle} />}
        <GroupItem isFirst={isCard || startsSection} isLast={isCard || endsSection}>
          {renderItem(item)}
        </GroupItem>
      </View>
    );
  }

  return (
    <QueryView query={query} skeleton={layout === 'cards' ? 'cards' : 'rows'}>
      {(items) => (
        <FlatList
          ref={ref}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => renderRow(item, index)}
          ListHeaderComponent={items.length > 0 ? header : undefined}
          ListEmptyComponent={<EmptyState {...emptyState} />}
          ListFooterComponent={<PagingFooter query={query} />}
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            layout !== 'plain' && [styles.padded, { paddingBottom: insets.bottom + spacing.sm }],
          ]}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: sizes.gutter, paddingTop: spacing.lg },
  card: { paddingBottom: spacing.sm },
  sectionEnd: { paddingBottom: spacing.lg },
  spinner: { padding: spacing.lg },
});
