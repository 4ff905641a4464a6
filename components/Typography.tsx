import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';
import {
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '../theme/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Typography({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: TypographyProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
