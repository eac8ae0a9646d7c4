import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** Fills the map's area with a message. */
export function MapPlaceholder(props: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ScrollView tabIndex={0} style={styles.area} contentContainerStyle={styles.content}>
      <EmptyState {...props} isCompact={height < MIN_REGULAR_WINDOW_HEIGHT} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { flexGrow: 1 },
});
