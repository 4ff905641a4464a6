import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { SPRING } from '../theme/motion';

interface SlidingIndicatorProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** Draws its child behind the selected one of `count` equally wide siblings. */
export function SlidingIndicator({
  index,
  count,
  children,
}: SlidingIndicatorProps) {
  const position = useDerivedValue(() => withSpring(index, SPRING));
  const animatedStyle = useAnimatedStyle(() => ({
    width: `${100 / count}%`,
    transform: [{ translateX: `${position.value * 100}%` }],
  }));
  return (
    <View className="absolute inset-0" pointerEvents="none">
      <Animated.View style={[styles.indicator, animatedStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
