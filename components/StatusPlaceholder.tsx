import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';
import { FoodIcon } from './FoodIcon';
import { LabelButton, type LabelButtonProps } from './LabelButton';
import { LineIcon } from './LineIcon';
import { Typography } from './Typography';
import { useWindowSize } from './useWindowSize';

type Emojis = readonly [string, string, string];

interface StatusPlaceholderProps {
  icon: LucideIcon;
  tone?: Tone;
  emojis?: Emojis;
  title: string;
  message: string;
  primaryAction?: LabelButtonProps;
  secondaryAction?: LabelButtonProps;
  className?: string;
}

/** The empty, error or offline state of a screen. It centres itself in the free space. */
export function StatusPlaceholder({
  icon,
  tone = 'accent',
  emojis = ['🥦', '🥕', '🧄'],
  title,
  message,
  primaryAction,
  secondaryAction,
  className,
}: StatusPlaceholderProps) {
  return (
    <View className={clsx('grow justify-center gap-5 py-4', className)}>
      <Illustration icon={icon} tone={tone} emojis={emojis} />
      <View className="gap-1.5 px-2">
        <Typography role="heading" variant="heading" className="text-center">
          {title}
        </Typography>
        <Typography color="textSecondary" className="text-center">
          {message}
        </Typography>
      </View>
      {(primaryAction || secondaryAction) && (
        <View className="gap-2">
          {primaryAction && <LabelButton {...primaryAction} />}
          {secondaryAction && (
            <LabelButton variant="outlined" {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}

interface IllustrationProps {
  icon: LucideIcon;
  tone: Tone;
  emojis: Emojis;
}

function Illustration({ icon, tone, emojis }: IllustrationProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const size = useWindowSize().isShort ? 104 : 160;
  return (
    <View
      className="items-center justify-center self-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <LineIcon
        icon={icon}
        color={foreground}
        size={size * 0.35}
        strokeWidth={1.5}
      />
      <View className="absolute -left-[18%] bottom-[8%]">
        <FoodIcon emoji={emojis[0]} size={size * 0.36} />
      </View>
      <View className="absolute -right-[13%] top-0">
        <FoodIcon emoji={emojis[1]} size={size * 0.34} />
      </View>
      <View className="absolute -right-[10%] bottom-0">
        <FoodIcon emoji={emojis[2]} size={size * 0.27} />
      </View>
    </View>
  );
}
