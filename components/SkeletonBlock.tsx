import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { RADII } from '../theme/layout';
import { DURATIONS_MS } from '../theme/motion';
import { useTheme } from '../theme/ThemeScope';

const DIMMED_OPACITY = 0.5;

interface SkeletonBlockProps {
  /** The block's size and margins. */
  className: string;
  radius?: keyof typeof RADII;
}

/** Reserves its space at once and appears after a delay, so that a fast load does not flash. */
export function SkeletonBlock({
  className,
  radius = 'medium',
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);

  useEffect(() => {
    const fadeIn = withTiming(1, { duration: DURATIONS_MS.reducedMotion });
    const dim = withTiming(DIMMED_OPACITY, {
      duration: DURATIONS_MS.skeletonPulse / 2,
    });
    opacity.value = withDelay(
      DURATIONS_MS.skeletonDelay,
      isMotionReduced
        ? fadeIn
        : withSequence(fadeIn, withRepeat(dim, -1, true)),
      ReduceMotion.Never,
    );
  }, [isMotionReduced, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <View aria-hidden className={className}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.surfaceMuted, borderRadius: RADII[radius] },
          animatedStyle,
        ]}
      />
    </View>
  );
}
