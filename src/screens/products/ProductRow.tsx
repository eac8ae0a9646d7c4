import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { Pill } from '../../components/Pill';
import { TagList } from '../../components/TagList';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';
import { t } from '../../i18n';
import type { ProductCard } from '../../services/api/products';
import { joinDetails } from '../../utils/format';
import { BookmarkButton } from './BookmarkButton';

const MAX_TAG_COUNT = 3;

export interface ProductRowProps {
  product: ProductCard;
  onPress: () => void;
  onBookmarkChange: (product: ProductCard, isBookmarked: boolean) => void;
}

export function ProductRow({ product, onPress, onBookmarkChange }: ProductRowProps): ReactElement {
  const { name, code, form, applications, isArchived } = product;
  return (
    <View style={styles.row}>
      <Touchable feedback="highlight" onPress={onPress} style={styles.content}>
        <IconBadge icon="flask-outline" tone={isArchived ? 'neutral' : 'sky'} size={44} />
        <View style={styles.texts}>
          <View style={styles.titles}>
            <Text variant="row">{name}</Text>
            <Text variant="caption">{joinDetails(code, form)}</Text>
          </View>
          {isArchived ? (
            <Pill label={t('products.archived')} tone="orange" />
          ) : (
            <TagList labels={applications.slice(0, MAX_TAG_COUNT)} />
          )}
        </View>
      </Touchable>
      <View style={styles.bookmark}>
        <BookmarkButton product={product} onChange={onBookmarkChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.surface },
  content: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.sm },
  titles: { gap: 2, paddingRight: spacing.xxl },
  bookmark: { position: 'absolute', top: 2, right: spacing.xs },
});
