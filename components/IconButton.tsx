import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';
import { LineIcon } from './LineIcon';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'textPrimary' },
  accent: { className: 'bg-accent', color: 'onAccent' },
  plain: { className: '', color: 'textSecondary' },
  /** For the camera view and highlight cards. */
  translucent: { className: 'bg-on-highlight/15', color: 'onHighlight' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = VARIANTS[variant].color,
  isDisabled = false,
  className,
}: IconButtonProps) {
  const { shadows } = useTheme();
  return (
    <PressableScale
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
      style={variant === 'surface' && { boxShadow: shadows.low }}
    >
      <LineIcon icon={icon} color={color} />
    </PressableScale>
  );
}
