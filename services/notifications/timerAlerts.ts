import { type CookTimer, formatCountdown } from '../cooking/timer';
import type { LocalNotification } from '../device';

/** Returns a notification for each timer that is not paused. */
export function buildTimerAlerts(
  cookSessionId: string,
  timers: CookTimer[],
): LocalNotification[] {
  return timers
    .filter(timer => timer.state === 'running')
    .map(({ stepIndex, recipeTitle, durationMs, deadline }) => ({
      id: `timer:${cookSessionId}:${stepIndex}:${deadline}`,
      kind: 'timer',
      title: 'Time’s up',
      body: `${recipeTitle}, step ${stepIndex + 1} (${formatCountdown(durationMs / 1000)})`,
      timestamp: deadline,
      data: { kind: 'timer', cookSessionId, stepIndex: String(stepIndex) },
    }));
}
