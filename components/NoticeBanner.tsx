import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';
import { IconButton } from './IconButton';
import { LabelButton, type LabelButtonProps } from './LabelButton';
import { LineIcon } from './LineIcon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';
import { useEntranceStyle } from './useEntranceStyle';

const ENTRANCE_DISTANCE = -16;

interface NoticeBannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Pick<LabelButtonProps, 'label' | 'onPress'>;
  onDismiss(): void;
}

/** A notice above every screen. Unlike a toast, it stays until the user deals with it. */
export function NoticeBanner({
  tone,
  icon,
  title,
  message,
  action,
  onDismiss,
}: NoticeBannerProps) {
  const { shadows } = useTheme();
  const entranceStyle = useEntranceStyle(ENTRANCE_DISTANCE);
  useAnnouncement(title);
  return (
    <Animated.View style={entranceStyle}>
      <View
        className="flex-row items-center rounded-large border border-border bg-surface py-2 pl-3.5 pr-1"
        style={{ boxShadow: shadows.high }}
      >
        <LineIcon icon={icon} color={TONES[tone].foreground} size={22} />
        <View accessible role="status" className="flex-1 px-2.5">
          <Typography variant="label">{title}</Typography>
          {message && (
            <Typography variant="caption" color="textSecondary">
              {message}
            </Typography>
          )}
        </View>
        {action && <LabelButton isCompact {...action} />}
        <IconButton
          variant="plain"
          icon={X}
          label="Dismiss notice"
          onPress={onDismiss}
        />
      </View>
    </Animated.View>
  );
}
