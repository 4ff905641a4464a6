import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { LineIcon } from '../../components/LineIcon';
import { PressableScale } from '../../components/PressableScale';
import { Typography } from '../../components/Typography';
import { useWindowSize } from '../../components/useWindowSize';
import {
  type CookTimer,
  extendTimer,
  formatCountdown,
  pauseTimer,
  resumeTimer,
} from '../../services/cooking/timer';
import { CountdownRing } from './CountdownRing';
import { useRemainingSeconds } from './useRemainingSeconds';

const SECONDS_PER_HOUR = 3600;

/** Returns the changed timer, or null to remove it. */
type TimerTransition = (timer: CookTimer, now: number) => CookTimer | null;

const removeTimer: TimerTransition = () => null;

const PRIMARY_CONTROLS = {
  running: { icon: Pause, caption: 'Pause', transition: pauseTimer },
  paused: { icon: Play, caption: 'Resume', transition: resumeTimer },
  elapsed: { icon: Check, caption: 'Clear', transition: removeTimer },
};

interface CountdownCardProps {
  timer: CookTimer;
  /** Whether the phone has the permissions to ring on time while it is locked. */
  canRing: boolean;
  onChange(transition: TimerTransition): void;
}

export function CountdownCard({
  timer,
  canRing,
  onChange,
}: CountdownCardProps) {
  const { isNarrow } = useWindowSize();
  const remainingSeconds = useRemainingSeconds(timer);
  const durationSeconds = timer.durationMs / 1000;
  const state = remainingSeconds === 0 ? 'elapsed' : timer.state;
  const { icon, caption, transition } = PRIMARY_CONTROLS[state];
  const countdown = formatCountdown(remainingSeconds);
  const status = {
    running: `of ${formatCountdown(durationSeconds)}`,
    paused: 'Paused',
    elapsed: 'Time’s up',
  }[state];
  const isCompact = isNarrow || remainingSeconds >= SECONDS_PER_HOUR;

  return (
    <View className="rounded-large bg-highlight px-2 pb-1 pt-4">
      <View className="flex-row items-center">
        <TimerControl
          icon={Plus}
          caption="1 minute"
          label="Add 1 minute"
          onPress={() => onChange(extendTimer)}
        />
        <CountdownRing
          size={isNarrow ? 132 : 168}
          remainingFraction={remainingSeconds / durationSeconds}
        >
          <View
            accessible
            role="timer"
            aria-label={`${countdown} ${status}`}
            className="items-center"
          >
            {/* The ring has a fixed size, and these digits are already large. */}
            <Typography
              variant="timer"
              style={isCompact && styles.compactDigits}
              color="onHighlight"
              allowFontScaling={false}
            >
              {countdown}
            </Typography>
            <Typography variant="caption" color="onHighlightSecondary">
              {status}
            </Typography>
          </View>
        </CountdownRing>
        <TimerControl
          isPrimary
          icon={icon}
          caption={caption}
          label={`${caption} timer`}
          onPress={() => onChange(transition)}
        />
      </View>
      {state === 'paused' && (
        <PressableScale
          role="button"
          aria-label="Reset timer"
          onPress={() => onChange(removeTimer)}
        >
          <Footnote icon={RotateCcw} text="Reset timer" isAction />
        </PressableScale>
      )}
      {state === 'running' && canRing && (
        <Footnote
          icon={BellRing}
          text="We’ll ring even if your phone is locked"
        />
      )}
      {state === 'running' && !canRing && (
        <Footnote icon={BellOff} text="Keep Larderly open for this timer" />
      )}
      {state === 'elapsed' && (
        <Footnote icon={BellRing} text="Not quite ready? Add a minute" />
      )}
    </View>
  );
}

interface TimerControlProps {
  icon: LucideIcon;
  caption: string;
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

function TimerControl({
  icon,
  caption,
  label,
  isPrimary = false,
  onPress,
}: TimerControlProps) {
  return (
    <PressableScale
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 py-2"
    >
      <View
        className={clsx(
          'h-12 w-12 items-center justify-center rounded-full',
          isPrimary ? 'bg-on-highlight' : 'bg-on-highlight/15',
        )}
      >
        <LineIcon icon={icon} color={isPrimary ? 'highlight' : 'onHighlight'} />
      </View>
      <Typography variant="micro" color="onHighlight" className="text-center">
        {caption}
      </Typography>
    </PressableScale>
  );
}

interface FootnoteProps {
  icon: LucideIcon;
  text: string;
  isAction?: boolean;
}

function Footnote({ icon, text, isAction = false }: FootnoteProps) {
  const color = isAction ? 'onHighlight' : 'onHighlightSecondary';
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-1.5 px-2 py-2">
      <LineIcon icon={icon} color={color} size={16} />
      <Typography
        variant={isAction ? 'label' : 'caption'}
        color={color}
        className="shrink"
      >
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  compactDigits: { fontSize: 32, lineHeight: 36 },
});
