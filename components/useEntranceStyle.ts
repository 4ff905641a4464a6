import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../theme/motion';

/** Returns an animated style that fades in on mount while rising by `distance`. With Reduce Motion it only fades. */
export function useEntranceStyle(distance: number) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, {
      duration: isMotionReduced
        ? DURATIONS_MS.reducedMotion
        : DURATIONS_MS.enter,
      easing: Easing.out(Easing.cubic),
      reduceMotion: ReduceMotion.Never,
    });
  }, [isMotionReduced, progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [
      { translateY: isMotionReduced ? 0 : (1 - progress.value) * distance },
    ],
  }));
}
