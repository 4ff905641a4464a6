import clsx from 'clsx';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LineIcon } from '../../components/LineIcon';
import { PressableScale } from '../../components/PressableScale';
import { Typography } from '../../components/Typography';
import { type CookTimer, formatCountdown } from '../../services/cooking/timer';
import { useRemainingSeconds } from './useRemainingSeconds';

interface TimerChipsProps {
  timers: CookTimer[];
  onSelect(stepIndex: number): void;
}

/** The timers whose steps are not on screen, in step order. Renders nothing when there are none. */
export function TimerChips({ timers, onSelect }: TimerChipsProps) {
  if (timers.length === 0) {
    return null;
  }
  const sortedTimers = [...timers].sort((a, b) => a.stepIndex - b.stepIndex);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <View className="flex-row gap-2">
        {sortedTimers.map(timer => (
          <TimerChip
            key={timer.stepIndex}
            timer={timer}
            onPress={() => onSelect(timer.stepIndex)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface TimerChipProps {
  timer: CookTimer;
  onPress(): void;
}

function TimerChip({ timer, onPress }: TimerChipProps) {
  const remainingSeconds = useRemainingSeconds(timer);
  const hasElapsed = remainingSeconds === 0;
  const isPaused = timer.state === 'paused';
  const step = `Step ${timer.stepIndex + 1}`;
  const status = hasElapsed ? 'Time’s up' : formatCountdown(remainingSeconds);
  const color = hasElapsed ? 'textInverse' : 'onHighlight';
  const countdownIcon = isPaused ? Pause : Timer;
  return (
    <PressableScale
      role="button"
      aria-label={`${step} timer, ${status}${isPaused ? ', paused' : ''}`}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 flex-row items-center gap-1.5 rounded-full px-3',
        hasElapsed ? 'bg-surface-inverse' : 'bg-highlight',
      )}
    >
      <LineIcon
        icon={hasElapsed ? BellRing : countdownIcon}
        color={color}
        size={16}
      />
      <Typography variant="caption" color={color}>
        {step}
      </Typography>
      <Typography variant="label" color={color} style={styles.tabular}>
        {status}
      </Typography>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
