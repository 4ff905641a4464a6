import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';
import { LabelButton, type LabelButtonProps } from './LabelButton';
import { LineIcon } from './LineIcon';
import { Typography } from './Typography';

interface AlertCardProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  actions?: LabelButtonProps[];
  className?: string;
}

export function AlertCard({
  tone,
  title,
  message,
  icon = TriangleAlert,
  actions = [],
  className,
}: AlertCardProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className={clsx('flex-row gap-3 rounded-large p-3.5', className)}
      style={{ backgroundColor: colors[background] }}
    >
      <LineIcon icon={icon} color={foreground} size={22} />
      <View className="flex-1 gap-2.5">
        <View accessible role="alert">
          <Typography variant="bodyStrong" color={foreground}>
            {title}
          </Typography>
          {message && <Typography variant="caption">{message}</Typography>}
        </View>
        {actions.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {actions.map(action => (
              <LabelButton
                key={action.label}
                variant="outlined"
                isCompact
                className="max-w-full"
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
