import BellOff from 'lucide-react-native/icons/bell-off';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { AlertCard } from '../../components/AlertCard';
import { LabelButton } from '../../components/LabelButton';
import { Typography } from '../../components/Typography';
import { useCookProgress } from '../../hooks/useCookSessions';
import {
  type MissingPermission,
  useTimerPermission,
} from '../../hooks/useTimerPermission';
import {
  type CookTimer,
  formatCountdown,
  startTimer,
} from '../../services/cooking/timer';
import { useDevice } from '../../services/device';
import { CountdownCard } from './CountdownCard';

const PERMISSION_WARNINGS: Record<
  MissingPermission,
  { title: string; message: string }
> = {
  notifications: {
    title: 'This timer can’t ring',
    message: 'Turn on notifications to hear it when your phone is locked.',
  },
  exactAlarms: {
    title: 'This timer may ring late',
    message: 'Allow “Alarms & reminders” so that it rings on time.',
  },
};

interface StepTimerProps {
  cookSessionId: string;
  recipeTitle: string;
  stepIndex: number;
  durationSeconds: number;
}

/** A step's timer: its start button, then its countdown. */
export function StepTimer({
  cookSessionId,
  recipeTitle,
  stepIndex,
  durationSeconds,
}: StepTimerProps) {
  const { clock, haptics } = useDevice();
  const [{ timers }, updateProgress] = useCookProgress(cookSessionId);
  const { missingPermission, canPrompt, enable } = useTimerPermission();
  const timer = timers.find(candidate => candidate.stepIndex === stepIndex);
  const getNow = () => clock.getCurrentTime().getTime();

  function saveTimer(changed: CookTimer | null) {
    const otherTimers = timers.filter(other => other !== timer);
    updateProgress({
      timers: changed ? [...otherTimers, changed] : otherTimers,
    });
    haptics.play('selection');
  }

  function handleStart() {
    const durationMs = durationSeconds * 1000;
    saveTimer(startTimer({ stepIndex, recipeTitle, durationMs }, getNow()));
    if (canPrompt) {
      enable();
    }
  }

  if (!timer) {
    return (
      <View className="flex-row flex-wrap items-center justify-between gap-3 rounded-large bg-highlight p-4">
        <View accessible>
          <Typography variant="overline" color="onHighlightSecondary">
            Timer
          </Typography>
          <Typography variant="title" color="onHighlight">
            {formatCountdown(durationSeconds)}
          </Typography>
        </View>
        <LabelButton
          variant="onHighlight"
          icon={Play}
          label="Start timer"
          onPress={handleStart}
        />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <CountdownCard
        timer={timer}
        canRing={missingPermission === null}
        onChange={transition => saveTimer(transition(timer, getNow()))}
      />
      {missingPermission && (
        <AlertCard
          tone="warning"
          icon={BellOff}
          {...PERMISSION_WARNINGS[missingPermission]}
          actions={[
            {
              label: canPrompt ? 'Turn on' : 'Open settings',
              onPress: enable,
            },
          ]}
        />
      )}
    </View>
  );
}
