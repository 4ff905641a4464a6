import {
  Image,
  type ImageSourcePropType,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import greekSaladImage from '../../assets/dishes/greek-salad.jpg';
import ramenImage from '../../assets/dishes/ramen.jpg';
import shakshukaImage from '../../assets/dishes/shakshuka.jpg';
import { FoodIcon } from '../../components/FoodIcon';
import { useKeyboardHeight } from '../../components/useKeyboardHeight';
import { useTheme } from '../../theme/ThemeScope';

/** The height that the heading and the form need under the artwork. */
const FORM_HEIGHT = 510;
const MIN_ARTWORK_HEIGHT = 84;
const MAX_ARTWORK_HEIGHT = 300;

/** Takes the height that the form leaves free, and gives way to the keyboard. */
export function DishHero() {
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - FORM_HEIGHT;
  const isKeyboardVisible = useKeyboardHeight() > 0;
  if (isKeyboardVisible) {
    return <View style={{ height: insets.top }} />;
  }
  const height = Math.min(
    Math.max(freeHeight, MIN_ARTWORK_HEIGHT),
    MAX_ARTWORK_HEIGHT,
  );
  const sideDishPosition = {
    top: -height * 0.12,
    marginHorizontal: -height * 0.08,
  };
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-b-extra-large bg-accent-subtle"
      style={{ paddingTop: insets.top }}
    >
      <View className="flex-row items-center justify-center" style={{ height }}>
        <Dish
          source={greekSaladImage}
          size={height * 0.62}
          style={sideDishPosition}
        />
        <View className="z-10">
          <Dish source={shakshukaImage} size={height * 0.78} />
          <View className="absolute -left-[24%] bottom-0">
            <FoodIcon emoji="🌿" size={height * 0.18} />
          </View>
          <View className="absolute -right-[26%] bottom-[4%]">
            <FoodIcon emoji="🍋" size={height * 0.18} />
          </View>
        </View>
        <Dish
          source={ramenImage}
          size={height * 0.62}
          style={sideDishPosition}
        />
      </View>
    </View>
  );
}

interface DishProps {
  source: ImageSourcePropType;
  size: number;
  style?: ViewStyle;
}

function Dish({ source, size, style }: DishProps) {
  const { shadows } = useTheme();
  return (
    <View className="rounded-full" style={[{ boxShadow: shadows.high }, style]}>
      <Image
        source={source}
        className="rounded-full"
        style={{ width: size, height: size }}
      />
    </View>
  );
}
