import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '../theme/motion';
import { useTheme } from '../theme/ThemeScope';
import { LineIcon } from './LineIcon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

const ACTION_WIDTH = 62;
/** The content moves only by the width of its FoodTile, so the name stays visible. */
const CONTENT_SHIFT = 58;
const ACTIVATION_DISTANCE = 12;
const VELOCITY_PROJECTION_SECONDS = 0.1;
const MAX_LABEL_FONT_SCALE = 1.2;
const SWIPE_SPRING = { ...SPRING, overshootClamping: true };

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: 'accent' | 'success' | 'warning' | 'danger' | 'info';
  onPress(): void;
}

type ActionProps = Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'disabled'
>;

interface SwipeActionRowProps {
  /** The row closes when this changes, as it does when a FlashList recycles it. */
  itemId: string;
  actions: SwipeAction[];
  /** Spread `actionProps` on the row's control, to give screen readers the same actions. */
  children(actionProps: ActionProps): ReactNode;
}

export function SwipeActionRow({
  itemId,
  actions,
  children,
}: SwipeActionRowProps) {
  const panelWidth = actions.length * ACTION_WIDTH;
  const [isRevealed, setIsRevealed] = useState(false);
  // 0 is closed and 1 is open.
  const progress = useSharedValue(0);

  useLayoutEffect(() => {
    progress.value = 0;
    setIsRevealed(false);
  }, [itemId, progress]);

  function settle(target: 0 | 1) {
    'worklet';
    progress.value = withSpring(target, SWIPE_SPRING, isFinished => {
      if (isFinished && target === 0) {
        scheduleOnRN(setIsRevealed, false);
      }
    });
  }

  const swipeGesture = usePanGesture({
    testID: `swipe-${itemId}`,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(setIsRevealed, true);
    },
    onUpdate: event => {
      progress.value = clamp(progress.value - event.changeX / panelWidth, 0, 1);
    },
    onDeactivate: event => {
      const projectedDistance = event.velocityX * VELOCITY_PROJECTION_SECONDS;
      settle(progress.value - projectedDistance / panelWidth > 0.5 ? 1 : 0);
    },
  });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -progress.value * CONTENT_SHIFT }],
  }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - progress.value) * panelWidth }],
  }));

  const actionProps: ActionProps = {
    // Keeps the end of a swipe from counting as a press.
    disabled: isRevealed,
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View className="overflow-hidden">
        <Animated.View style={contentStyle}>
          {children(actionProps)}
        </Animated.View>
        {isRevealed && (
          <>
            <Pressable
              role="button"
              aria-label="Hide actions"
              onPress={() => settle(0)}
              className="absolute inset-0"
            />
            <Animated.View style={[styles.panel, panelStyle]}>
              {actions.map(action => (
                <ActionCell
                  key={action.label}
                  {...action}
                  onPress={() => {
                    settle(0);
                    action.onPress();
                  }}
                />
              ))}
            </Animated.View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

function ActionCell({ label, icon, tone, onPress }: SwipeAction) {
  const { colors } = useTheme();
  return (
    <View style={{ width: ACTION_WIDTH, backgroundColor: colors[tone] }}>
      <PressableScale
        role="button"
        aria-label={label}
        onPress={onPress}
        className="flex-1 items-center justify-center gap-0.5"
      >
        <LineIcon icon={icon} color="onAccent" size={18} />
        <Typography
          variant="micro"
          color="onAccent"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </Typography>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
  },
});
