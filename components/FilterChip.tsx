import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { FoodIcon } from './FoodIcon';
import { LineIcon } from './LineIcon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

interface FilterChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** `checkbox` toggles, `radio` is one of a group, `button` performs an action. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: LucideIcon;
  emoji?: string;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  'aria-label'?: string;
}

/** The 36-point pill sits in a 44-point target, so wrapped rows need only a horizontal gap. */
export function FilterChip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  emoji,
  trailingIcon,
  isDisabled = false,
  'aria-label': ariaLabel = label,
}: FilterChipProps) {
  const color = isSelected ? 'textInverse' : 'textPrimary';
  return (
    <PressableScale
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('max-w-full py-1', isDisabled && 'opacity-60')}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected
            ? 'border-surface-inverse bg-surface-inverse'
            : 'border-border bg-surface',
        )}
      >
        {icon && <LineIcon icon={icon} color={color} size={15} />}
        {emoji && <FoodIcon emoji={emoji} size={20} />}
        <Typography variant="label" color={color} className="shrink">
          {label}
        </Typography>
        {trailingIcon && (
          <LineIcon icon={trailingIcon} color={color} size={15} />
        )}
      </View>
    </PressableScale>
  );
}
