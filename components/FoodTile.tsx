import { View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';
import { FoodIcon } from './FoodIcon';

const ICON_TO_TILE_RATIO = 0.66;

interface FoodTileProps {
  emoji?: string | null;
  size?: number;
  background?: ColorToken;
}

/** A FoodIcon on a rounded square, as at the start of a row. */
export function FoodTile({
  emoji,
  size = 44,
  background = 'surfaceMuted',
}: FoodTileProps) {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-medium"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <FoodIcon emoji={emoji} size={Math.round(size * ICON_TO_TILE_RATIO)} />
    </View>
  );
}
