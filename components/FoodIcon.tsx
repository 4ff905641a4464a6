import { Image } from 'react-native';
import { FOOD_IMAGES } from '../assets/food';

const FALLBACK_EMOJI = '🧺';
const VARIATION_SELECTOR = '\uFE0F';

interface FoodIconProps {
  /** A catalogue icon, or a literal in a screen; run `npm run food-icons` after adding one. */
  emoji?: string | null;
  size?: number;
}

/** Decorative: the text beside it names the food. */
export function FoodIcon({ emoji, size = 28 }: FoodIconProps) {
  const source =
    FOOD_IMAGES[emoji?.replace(VARIATION_SELECTOR, '') ?? FALLBACK_EMOJI] ??
    FOOD_IMAGES[FALLBACK_EMOJI];
  return (
    <Image aria-hidden source={source} style={{ width: size, height: size }} />
  );
}
