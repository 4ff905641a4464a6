import clsx from 'clsx';
import Utensils from 'lucide-react-native/icons/utensils';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useApi } from '../../contexts/SessionContext';
import { useIsOnline } from '../../services/device';
import { DURATIONS_MS } from '../../theme/motion';
import { LineIcon } from '../LineIcon';

interface DishImageProps {
  /** A recipe's `imageUrl`. Without it, only the placeholder shows. */
  imageUrl?: string;
  /** The image's size and corner radius. */
  className: string;
}

/** Decorative: the title beside it names the dish. The placeholder stays if the image cannot load. */
export function DishImage({ imageUrl, className }: DishImageProps) {
  const api = useApi();
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden bg-surface-muted',
        className,
      )}
    >
      <LineIcon icon={Utensils} color="borderStrong" strokeWidth={1.5} />
      {imageUrl && (
        // The key keeps a recycled list cell from showing its previous dish.
        <FadingImage key={imageUrl} uri={api.resolveUrl(imageUrl)} />
      )}
    </View>
  );
}

function FadingImage({ uri }: { uri: string }) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  // An Image never retries, so one that failed is mounted again on reconnect.
  useEffect(() => {
    if (isOnline) {
      setHasFailed(false);
    }
  }, [isOnline]);

  if (hasFailed) {
    return null;
  }
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Image
        source={{ uri }}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
        onError={() => setHasFailed(true)}
        onLoad={() => {
          opacity.value = withTiming(1, { duration: DURATIONS_MS.imageFade });
        }}
      />
    </Animated.View>
  );
}
