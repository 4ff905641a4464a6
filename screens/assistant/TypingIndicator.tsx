import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { AssistantBubble } from './MessageBubbles';

const DOT_DELAYS_MS = [0, 150, 300];
const PULSE_DURATION_MS = 450;
const DIMMED_OPACITY = 0.35;

export function TypingIndicator() {
  return (
    <AssistantBubble>
      <View
        accessible
        role="progressbar"
        aria-label="Finding recipes"
        className="h-[22px] flex-row items-center gap-1.5 px-1"
      >
        {DOT_DELAYS_MS.map(delayMs => (
          <PulsingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </AssistantBubble>
  );
}

/** With Reduce Motion, Reanimated does not repeat the pulse. */
function PulsingDot({ delayMs }: { delayMs: number }) {
  const opacity = useSharedValue(DIMMED_OPACITY);
  useEffect(() => {
    const brighten = withTiming(1, { duration: PULSE_DURATION_MS });
    opacity.value = withDelay(delayMs, withRepeat(brighten, -1, true));
  }, [delayMs, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View style={animatedStyle}>
      <View className="h-2 w-2 rounded-full bg-text-secondary" />
    </Animated.View>
  );
}
