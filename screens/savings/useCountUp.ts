import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../theme/motion';

/** Returns a number that eases from its last value, at first 0, to `target`. With Reduce Motion it is `target`. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(0);
  const latestValue = useRef(0);

  useEffect(() => {
    const startValue = latestValue.current;
    if (isMotionReduced || startValue === target) {
      return;
    }
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(time) {
      startTime ??= time;
      const elapsedMs = time - startTime;
      const remainingFraction = Math.max(
        1 - elapsedMs / DURATIONS_MS.countUp,
        0,
      );
      latestValue.current =
        target - (target - startValue) * remainingFraction ** 3;
      setValue(latestValue.current);
      if (remainingFraction > 0) {
        frameId = requestAnimationFrame(drawFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
