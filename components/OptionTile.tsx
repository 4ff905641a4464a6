import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeScope';
import { FoodIcon } from './FoodIcon';
import { LineIcon } from './LineIcon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

interface OptionTileProps {
  label: string;
  emoji: string;
  description?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
  className?: string;
}

export function OptionTile({
  label,
  emoji,
  description,
  isSelected,
  isDisabled = false,
  onPress,
  className,
}: OptionTileProps) {
  const { shadows } = useTheme();
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[104px] items-center gap-1.5 rounded-large border-2 py-3.5',
        isSelected
          ? 'border-accent bg-accent-subtle'
          : 'border-surface bg-surface',
        className,
      )}
      style={{ boxShadow: shadows.low }}
    >
      <FoodIcon emoji={emoji} size={48} />
      <Typography
        variant="label"
        color={isSelected ? 'accent' : 'textPrimary'}
        className="text-center"
      >
        {label}
      </Typography>
      {description && (
        <Typography
          variant="caption"
          color="textSecondary"
          className="px-2 text-center"
        >
          {description}
        </Typography>
      )}
      {isSelected && (
        <View className="absolute right-1.5 top-1.5 h-[22px] w-[22px] items-center justify-center rounded-full bg-accent">
          <LineIcon icon={Check} color="onAccent" size={14} strokeWidth={3} />
        </View>
      )}
    </PressableScale>
  );
}
