import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../theme/motion';

/** Returns a stable function to call just before a row is removed. The rows below then slide into its space. */
export function useRowCollapse<Entry>(
  listRef: RefObject<FlashListRef<Entry> | null>,
): () => void {
  const isMotionReduced = useReducedMotion();
  return useCallback(() => {
    if (!isMotionReduced) {
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext({
        duration: DURATIONS_MS.collapse,
        update: { type: 'easeInEaseOut' },
      });
    }
  }, [isMotionReduced, listRef]);
}
