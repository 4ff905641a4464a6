import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTabBarClearance } from '../theme/layout';
import { useKeyboardHeight } from './useKeyboardHeight';

const MIN_PADDING = 16;

/** Returns the padding that keeps content clear of the tab bar, or of the home indicator on a pushed screen. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useKeyboardHeight() > 0;
  if (isKeyboardVisible) {
    return MIN_PADDING;
  }
  return isInTab
    ? getTabBarClearance(insets.bottom)
    : Math.max(insets.bottom, MIN_PADDING);
}
