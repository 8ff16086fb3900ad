import { createContext, memo, type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { type GestureOptions, useGridGesture } from './useGridGesture';

type Props = GestureOptions & { height: number; contentHeight: number; isScrollEnabled: boolean };

const LayersContext = createContext<ReactNode>(null);
const Layers = (): ReactNode => use(LayersContext);

const GestureScrollView = memo(({ height, contentHeight, isScrollEnabled, ...gestureOptions }: Props) => {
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
          <Layers />
        </Animated.ScrollView>
      </View>
    </GestureDetector>
  );
});

/**
 * Scrolls the layers and detects the gestures on them. `children` bypass the memoized scroll view through a context, so
 * that an edit renders neither it nor the gesture handlers.
 */
export const GridSurface = ({ children, ...props }: PropsWithChildren<Props>): ReactElement => (
  <LayersContext value={children}>
    <GestureScrollView {...props} />
  </LayersContext>
);
