import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Skeleton, type SkeletonVariant } from './Skeleton';
import { Spinner } from './Spinner';

const LOADING_DELAY_MS = 400;

/** Blank at first, so that a fast response causes no flicker; then a spinner and a skeleton. */
export function LoadingState({ skeleton }: { skeleton?: SkeletonVariant }): ReactElement {
  const [isDelayElapsed, setIsDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayElapsed(true), LOADING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isDelayElapsed && (
        <>
          <Spinner />
          {skeleton && <Skeleton variant={skeleton} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
    overflow: 'hidden',
    padding: sizes.gutter,
  },
});
