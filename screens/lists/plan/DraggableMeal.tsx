import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '../../../theme/motion';
import type { DragScroll } from './useDragScroll';

const LONG_PRESS_DURATION_MS = 300;
const LIFTED_SCALE_INCREASE = 0.03;
const LIFTED_TILT_DEGREES = -2;

interface DraggableMealProps {
  entryId: string;
  isDragged: boolean;
  dragScroll: DragScroll;
  onLift(): void;
  /** `distance` is the card's displacement in the scrolled content. */
  onMove(distance: number): void;
  /** A cancelled drag has a `distance` of 0. */
  onDrop(distance: number): void;
  children: ReactNode;
}

export function DraggableMeal({
  entryId,
  isDragged,
  dragScroll: { scrollOffset, pointer },
  onLift,
  onMove,
  onDrop,
  children,
}: DraggableMealProps) {
  const isMotionReduced = useReducedMotion();
  // The scroll offset at which the drag began; null at rest.
  const startOffset = useSharedValue<number | null>(null);
  const distance = useSharedValue(0);
  // 0 is at rest and 1 is lifted.
  const lift = useSharedValue(0);

  function getCurrentDistance(): number | null {
    'worklet';
    return startOffset.value === null
      ? null
      : pointer.value.translationY + scrollOffset.value - startOffset.value;
  }

  const dragGesture = usePanGesture({
    testID: `drag-${entryId}`,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: ({ absoluteY }) => {
      pointer.value = { absoluteY, translationY: 0 };
      startOffset.value = scrollOffset.value;
      lift.value = isMotionReduced ? 0 : withSpring(1, SPRING);
      scheduleOnRN(onLift);
    },
    onUpdate: ({ absoluteY, translationY }) => {
      pointer.value = { absoluteY, translationY };
    },
    onDeactivate: ({ canceled }) => {
      scheduleOnRN(onDrop, canceled ? 0 : (getCurrentDistance() ?? 0));
      startOffset.value = null;
      distance.value = withSpring(0, SPRING);
      lift.value = withSpring(0, SPRING);
    },
  });

  // The card also moves when the week scrolls under a resting finger.
  useAnimatedReaction(getCurrentDistance, currentDistance => {
    if (currentDistance !== null) {
      distance.value = currentDistance;
      scheduleOnRN(onMove, currentDistance);
    }
  });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: distance.value },
      { scale: 1 + lift.value * LIFTED_SCALE_INCREASE },
      { rotate: `${lift.value * LIFTED_TILT_DEGREES}deg` },
    ],
  }));

  return (
    <View
      // A flattened view would gain its children with its zIndex, which detaches the dragged card.
      collapsable={false}
      className="rounded-large bg-surface-muted"
      style={isDragged && styles.raised}
    >
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={dragStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ raised: { zIndex: 1 } });
