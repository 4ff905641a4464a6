import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';

interface VerticalFadeProps {
  color: ColorToken;
  topOpacity: number;
  bottomOpacity: number;
}

/** Covers its parent with a gradient and ignores touches. */
export function VerticalFade({
  color,
  topOpacity,
  bottomOpacity,
}: VerticalFadeProps) {
  const stopColor = useTheme().colors[color];
  const gradientId = useId();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={stopColor} stopOpacity={topOpacity} />
            <Stop
              offset="1"
              stopColor={stopColor}
              stopOpacity={bottomOpacity}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
