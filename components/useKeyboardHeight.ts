import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android emits only the "did" events.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Returns 0 while the keyboard is hidden. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${PHASE}Show`, event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${PHASE}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}
