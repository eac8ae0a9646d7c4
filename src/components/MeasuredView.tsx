import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../types/geo';

interface MeasuredViewProps {
  children: (size: Size) => ReactElement;
  testID?: string;
}

/** Fills its parent and renders `children` once its size is known. */
export function MeasuredView({ children, testID }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID={testID}
      style={styles.container}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
