import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { t } from '../../i18n';
import type { ProductCard } from '../../services/api/products';
import { ProductRow } from './ProductRow';

const SWIPE_THRESHOLD = 80;

interface BookmarkRowProps {
  product: ProductCard;
  onPress: () => void;
  onRemove: () => void;
}

function renderRemoveAction(): ReactElement {
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="trash-outline" size={22} color="onAccent" />
      <Text variant="captionStrong" color="onAccent">
        {t('products.bookmarks.removeAction')}
      </Text>
    </View>
  );
}

/** A swipe to the left removes the bookmark. So does the star, for users who cannot swipe. */
export function BookmarkRow({ product, onPress, onRemove }: BookmarkRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Releasing a swipe can also complete a press on the row or its star.
  const isSwiping = useRef(false);

  function handlePress(action: () => void): void {
    if (!isSwiping.current) action();
  }

  function completeSwipe(): void {
    onRemove();
    // Offline, the row stays in the list.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderRemoveAction}
      onSwipeableOpenStartDrag={() => void (isSwiping.current = true)}
      onSwipeableClose={() => void (isSwiping.current = false)}
      onSwipeableOpen={completeSwipe}
    >
      <ProductRow
        product={product}
        onPress={() => handlePress(onPress)}
        onBookmarkChange={() => handlePress(onRemove)}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    backgroundColor: colors.danger,
  },
});
