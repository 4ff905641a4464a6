import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '../theme/motion';
import { ThemeScope, useTheme } from '../theme/ThemeScope';
import { Typography } from './Typography';
import { useEntranceStyle } from './useEntranceStyle';
import { useKeyboardHeight } from './useKeyboardHeight';

const ENTRANCE_DISTANCE = 120;
const DISMISS_DRAG_DISTANCE = 80;
const MIN_BOTTOM_PADDING = 16;

interface ModalSheetProps {
  /** Defaults to true, for a sheet that is mounted only while it is open. */
  isVisible?: boolean;
  title: string;
  /** Keeps `title` as the accessible name only, for content that draws its own. */
  isTitleHidden?: boolean;
  /** Called for the scrim, a downward drag, Android's back button and the screen reader's escape gesture. */
  onClose(): void;
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ModalSheet({
  isVisible = true,
  ...sheetProps
}: ModalSheetProps) {
  const { scheme } = useTheme();
  if (!isVisible) {
    return null;
  }
  return (
    // No native animation: iOS cannot present a modal while another is being dismissed.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={sheetProps.title}
      onRequestClose={sheetProps.onClose}
    >
      {/* A modal is a separate native root, with its own gesture root and colour variables. */}
      <GestureHandlerRootView style={styles.fill}>
        <ThemeScope scheme={scheme}>
          <Scrim onPress={sheetProps.onClose} />
          <SheetPanel {...sheetProps} />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Scrim({ onPress }: { onPress(): void }) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, useEntranceStyle(0)]}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => onPress()}
        className="flex-1 bg-scrim/60"
      />
    </Animated.View>
  );
}

function SheetPanel({
  title,
  isTitleHidden = false,
  onClose,
  header,
  footer,
  children,
}: ModalSheetProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardHeight() > 0 ? 0 : insets.bottom;
  const entranceStyle = useEntranceStyle(ENTRANCE_DISTANCE);
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragDistance.value }],
  }));
  const dragGesture = usePanGesture({
    onUpdate: event => {
      dragDistance.value = Math.max(event.translationY, 0);
    },
    onDeactivate: () => {
      if (dragDistance.value > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
      dragDistance.value = withSpring(0, SPRING);
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={[styles.bottomAligned, { paddingTop: insets.top + 24 }]}
    >
      <Animated.View style={[styles.shrinkable, entranceStyle]}>
        <Animated.View style={[styles.shrinkable, dragStyle]}>
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-extra-large bg-surface"
            style={{ paddingBottom: Math.max(bottomInset, MIN_BOTTOM_PADDING) }}
          >
            <GestureDetector gesture={dragGesture}>
              <View className="gap-4 px-5 pb-3 pt-2.5">
                <View className="h-1 w-10 self-center rounded-full bg-border" />
                {!isTitleHidden && (
                  <Typography role="heading" variant="heading">
                    {title}
                  </Typography>
                )}
              </View>
            </GestureDetector>
            {header && <View className="px-5 pb-2">{header}</View>}
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-5">{children}</View>
            </ScrollView>
            {footer && <View className="gap-2 px-5 pt-4">{footer}</View>}
          </View>
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottomAligned: { flex: 1, justifyContent: 'flex-end' },
  shrinkable: { flexShrink: 1 },
});
