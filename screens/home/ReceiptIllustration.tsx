import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FoodIcon } from '../../components/FoodIcon';
import { Typography } from '../../components/Typography';
import { ThemeScope, useTheme } from '../../theme/ThemeScope';

const LINE_WIDTHS = [70, 54, 74, 46, 64];
const MAX_HEIGHT = 196;
const WINDOW_HEIGHT_SHARE = 0.22;

/** Shrinks on a short phone, so that the action below it is visible without scrolling. */
export function ReceiptIllustration() {
  const { shadows } = useTheme();
  const height = Math.min(
    useWindowDimensions().height * WINDOW_HEIGHT_SHARE,
    MAX_HEIGHT,
  );
  return (
    <View
      aria-hidden
      role="img"
      className="items-center overflow-hidden bg-accent-subtle"
      style={{ height }}
    >
      <ThemeScope scheme="light" className="mt-6">
        <View
          className="h-[200px] w-[132px] gap-2.5 rounded-small bg-surface px-3.5 pt-4"
          style={[styles.tilted, { boxShadow: shadows.high }]}
        >
          <Typography
            variant="cardTitle"
            allowFontScaling={false}
            className="text-center"
          >
            Receipt
          </Typography>
          {LINE_WIDTHS.map(width => (
            <View key={width} className="flex-row justify-between">
              <View
                className="h-1.5 rounded-full bg-border"
                style={{ width }}
              />
              <View className="h-1.5 w-[18px] rounded-full bg-border" />
            </View>
          ))}
        </View>
      </ThemeScope>
      <View className="absolute top-[58%] h-[3px] w-[168px] rounded-full bg-accent" />
      <View className="absolute left-[7%] top-[13%]">
        <FoodIcon emoji="🥬" size={height * 0.37} />
      </View>
      <View className="absolute bottom-[12%] left-[11%]">
        <FoodIcon emoji="🥚" size={height * 0.25} />
      </View>
      <View className="absolute right-[9%] top-[13%]">
        <FoodIcon emoji="🍅" size={height * 0.3} />
      </View>
      <View className="absolute bottom-[9%] right-[8%]">
        <FoodIcon emoji="🥖" size={height * 0.32} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tilted: { transform: [{ rotate: '-5deg' }] },
});
