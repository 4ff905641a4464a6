import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';
import { LineIcon } from './LineIcon';
import { Typography } from './Typography';

interface StatusBadgeProps {
  label: string;
  /** `surface` is the opaque badge for text over dish art. */
  tone?: Tone | 'surface';
  icon?: LucideIcon;
  className?: string;
}

export function StatusBadge({
  label,
  tone = 'neutral',
  icon,
  className,
}: StatusBadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } =
    tone === 'surface'
      ? ({ foreground: 'textPrimary', background: 'surface' } as const)
      : TONES[tone];
  return (
    <View
      className={clsx(
        'min-h-6 max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        className,
      )}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && (
        <LineIcon icon={icon} color={foreground} size={12} strokeWidth={2.5} />
      )}
      <Typography variant="micro" color={foreground} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
