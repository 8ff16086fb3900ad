import { memo, type PropsWithChildren, type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { createStore, type StoreApi, useStore } from 'zustand';

import { type GestureOptions, useGridGesture } from './useGridGesture';

type Props = GestureOptions & { height: number; contentHeight: number; isScrollEnabled: boolean };

type LayersProps = { layersStore: StoreApi<{ layers: ReactNode }> };

const Layers = ({ layersStore }: LayersProps): ReactNode => useStore(layersStore).layers;

const GestureScrollView = memo(
  ({ height, contentHeight, isScrollEnabled, layersStore, ...gestureOptions }: Props & LayersProps) => {
    const { scrollViewRef, handleScroll } = gestureOptions.scroll;

    return (
      <GestureDetector gesture={useGridGesture(gestureOptions)}>
        <View collapsable={false} style={{ height }}>
          <Animated.ScrollView
            ref={scrollViewRef}
            testID="grid-scroll-view"
            scrollEnabled={isScrollEnabled}
            bounces={false}
            overScrollMode="never"
            onScroll={handleScroll}
            contentContainerStyle={{ height: contentHeight }}
          >
            <Layers layersStore={layersStore} />
          </Animated.ScrollView>
        </View>
      </GestureDetector>
    );
  },
);

/**
 * Scrolls the layers and detects the gestures on them. `children` bypass the memoized scroll view through a store, so
 * that an edit renders neither it nor the gesture handlers. With a context, React would search every block for consumers.
 */
export const GridSurface = ({ children, ...props }: PropsWithChildren<Props>): ReactElement => {
  const [layersStore] = useState(() => createStore(() => ({ layers: children })));
  useLayoutEffect(() => {
    if (layersStore.getState().layers !== children) layersStore.setState({ layers: children });
  }, [layersStore, children]);

  return <GestureScrollView {...props} layersStore={layersStore} />;
};
