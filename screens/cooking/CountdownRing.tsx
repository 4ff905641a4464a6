import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeScope';

const STROKE_WIDTH = 9;
const TRACK_OPACITY = 0.16;

interface CountdownRingProps {
  size: number;
  /** From 0 to 1. */
  remainingFraction: number;
  children: ReactNode;
}

export function CountdownRing({
  size,
  remainingFraction,
  children,
}: CountdownRingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute">
        <Svg width={size} height={size}>
          <Circle
            {...circleProps}
            stroke={colors.onHighlight}
            strokeOpacity={TRACK_OPACITY}
          />
          {remainingFraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.onHighlightSecondary}
              strokeLinecap="round"
              strokeDasharray={[
                circumference * remainingFraction,
                circumference,
              ]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
