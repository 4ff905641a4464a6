import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeScope';
import { LineIcon } from './LineIcon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';
import { useEntranceStyle } from './useEntranceStyle';

const ENTRANCE_DISTANCE = 16;

export interface ToastProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Toast({ title, message, icon, action }: ToastProps) {
  const { shadows } = useTheme();
  const entranceStyle = useEntranceStyle(ENTRANCE_DISTANCE);
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    // A toast with no action lets touches through to the controls under it.
    <Animated.View
      style={entranceStyle}
      pointerEvents={action ? 'auto' : 'none'}
    >
      <View
        role="status"
        className="min-h-[52px] flex-row items-center gap-3 rounded-large bg-surface-inverse px-4"
        style={{ boxShadow: shadows.high }}
      >
        {icon && <LineIcon icon={icon} color="textInverse" />}
        <View className="flex-1 py-2.5">
          <Typography variant="label" color="textInverse">
            {title}
          </Typography>
          {message && (
            <Typography variant="caption" color="textInverse">
              {message}
            </Typography>
          )}
        </View>
        {action && (
          <PressableScale
            role="button"
            aria-label={action.label}
            onPress={() => action.onPress()}
            className="min-h-11 min-w-11 items-center justify-center"
          >
            <Typography
              variant="label"
              color="textInverse"
              className="underline"
            >
              {action.label}
            </Typography>
          </PressableScale>
        )}
      </View>
    </Animated.View>
  );
}
