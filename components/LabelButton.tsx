import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';
import { LineIcon } from './LineIcon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  outlined: {
    className: 'border border-border bg-surface',
    color: 'textPrimary',
  },
  danger: { className: 'border border-border bg-surface', color: 'danger' },
  inverse: { className: 'bg-surface-inverse', color: 'textInverse' },
  onHighlight: { className: 'bg-on-highlight', color: 'highlight' },
  text: { className: '', color: 'accent' },
  dangerText: { className: '', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface LabelButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers, when the label needs its context. */
  'aria-label'?: string;
  className?: string;
}

export function LabelButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  'aria-label': ariaLabel = label,
  className,
}: LabelButtonProps) {
  const { colors } = useTheme();
  const appearance = VARIANTS[variant];
  const hasFill = appearance.className !== '';
  const color = isDisabled ? 'textSecondary' : appearance.color;
  const iconSize = isCompact ? 16 : 20;
  return (
    <PressableScale
      role="button"
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'min-w-11 items-center justify-center rounded-full py-2',
        isCompact ? 'min-h-11' : 'min-h-[52px]',
        hasFill && (isCompact ? 'px-4' : 'px-5'),
        hasFill && (isDisabled ? 'bg-surface-muted' : appearance.className),
        className,
      )}
    >
      <View
        className={clsx(
          'max-w-full flex-row items-center gap-2',
          isBusy && 'opacity-0',
        )}
      >
        {icon && <LineIcon icon={icon} color={color} size={iconSize} />}
        <Typography
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={color}
          className="shrink text-center"
        >
          {label}
        </Typography>
        {trailingIcon && (
          <LineIcon icon={trailingIcon} color={color} size={iconSize} />
        )}
      </View>
      {isBusy && (
        <View aria-hidden className="absolute">
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
    </PressableScale>
  );
}
