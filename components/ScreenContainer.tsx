import clsx from 'clsx';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from './useBottomPadding';

const PADDING_ABOVE_FOOTER = 16;

interface ScreenContainerProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Pinned above the content; usually a TitleBar. */
  header?: ReactNode;
  /** Pinned below the content; usually an ActionFooter. */
  footer?: ReactNode;
  /** Pass false when the content scrolls by itself. It then applies the gutter and useBottomPadding(). */
  isScrollable?: boolean;
  /** Lets the content start behind the status bar and drops the gutter. */
  isFullBleed?: boolean;
  contentClassName?: string;
  children: ReactNode;
}

/** The root of every screen: background, safe areas, gutter, scrolling and keyboard avoidance. */
export function ScreenContainer({
  header,
  footer,
  isScrollable = true,
  isFullBleed = false,
  contentClassName,
  refreshControl,
  children,
}: ScreenContainerProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  return (
    // Android draws edge to edge, so it needs the keyboard padding just as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        className="flex-1 bg-background"
        style={!isFullBleed && { paddingTop: insets.top }}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContent}
          >
            <View
              className={clsx('grow', !isFullBleed && 'px-5', contentClassName)}
              style={{
                paddingBottom: footer ? PADDING_ABOVE_FOOTER : bottomPadding,
              }}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className={clsx('flex-1', contentClassName)}>{children}</View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
});
