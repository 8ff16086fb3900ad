import { type ComponentProps, type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { InteractiveGrid } from './InteractiveGrid';

type Props = Omit<ComponentProps<typeof InteractiveGrid>, 'width' | 'height'>;

/** Fills the free space with the grid. */
export const GridViewport = (gridProps: Props): ReactElement => {
  const [size, setSize] = useState<LayoutRectangle | null>(null);

  return (
    <View
      testID="grid-viewport"
      style={styles.viewport}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      {size && <InteractiveGrid {...gridProps} width={size.width} height={size.height} />}
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
