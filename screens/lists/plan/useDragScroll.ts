import { useEffect } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

const EDGE_HEIGHT = 56;
const SCROLL_DISTANCE_PER_MS = 0.4;
const MIN_DRAG_DISTANCE = 12;

interface DragPointer {
  /** The finger's position in the window. */
  absoluteY: number;
  translationY: number;
}

export interface DragScroll {
  scrollOffset: SharedValue<number>;
  pointer: SharedValue<DragPointer>;
}

/** Scrolls a view that ends at the window's bottom edge while a drag is near its top or its `bottomPadding`. */
export function useDragScroll(isDragging: boolean, bottomPadding: number) {
  const windowHeight = useWindowDimensions().height;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.value = contentOffset.y;
  });
  const viewportHeight = useSharedValue(0);
  const pointer = useSharedValue<DragPointer>({
    absoluteY: 0,
    translationY: 0,
  });

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { absoluteY, translationY } = pointer.value;
    const isAtTop =
      translationY < -MIN_DRAG_DISTANCE &&
      absoluteY < windowHeight - viewportHeight.value + EDGE_HEIGHT;
    const isAtBottom =
      translationY > MIN_DRAG_DISTANCE &&
      absoluteY > windowHeight - bottomPadding - EDGE_HEIGHT;
    if (isAtTop || isAtBottom) {
      const step = (timeSincePreviousFrame ?? 0) * SCROLL_DISTANCE_PER_MS;
      const offset = scrollOffset.value + (isAtTop ? -step : step);
      scrollTo(scrollViewRef, 0, Math.max(offset, 0), false);
    }
  }, false);
  useEffect(() => setActive(isDragging), [setActive, isDragging]);

  return {
    dragScroll: { scrollOffset, pointer } satisfies DragScroll,
    scrollViewProps: {
      ref: scrollViewRef,
      onScroll,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
        viewportHeight.value = nativeEvent.layout.height;
      },
    },
  };
}
