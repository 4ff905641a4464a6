import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 700;

/** Tells a layout when to drop or shrink decoration on a small phone. */
export function useWindowSize() {
  const { width, height } = useWindowDimensions();
  return {
    isNarrow: width < NARROW_WINDOW_WIDTH,
    isShort: height < SHORT_WINDOW_HEIGHT,
  };
}
