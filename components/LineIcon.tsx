import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';

interface LineIconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control or the text beside it carries the label. */
export function LineIcon({
  icon: Icon,
  color = 'textPrimary',
  size = 20,
  strokeWidth = 2,
}: LineIconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Icon color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
