/** A running timer stores its deadline, so it needs no process to count down. */
export type CookTimer = {
  stepIndex: number;
  /** Named in the notification. */
  recipeTitle: string;
  durationMs: number;
} & (
  | { state: 'running'; deadline: number }
  | { state: 'paused'; remainingMs: number }
);

const EXTENSION_MS = 60_000;

// `now` and `deadline` are Unix times in milliseconds.

export function getRemainingMs(timer: CookTimer, now: number): number {
  return timer.state === 'running'
    ? Math.max(timer.deadline - now, 0)
    : timer.remainingMs;
}

export function startTimer(
  { stepIndex, recipeTitle, durationMs }: Omit<CookTimer, 'state'>,
  now: number,
  remainingMs = durationMs,
): CookTimer {
  const deadline = now + remainingMs;
  return { stepIndex, recipeTitle, durationMs, state: 'running', deadline };
}

export function pauseTimer(timer: CookTimer, now: number): CookTimer {
  const { stepIndex, recipeTitle, durationMs } = timer;
  const remainingMs = getRemainingMs(timer, now);
  return { stepIndex, recipeTitle, durationMs, state: 'paused', remainingMs };
}

export function resumeTimer(timer: CookTimer, now: number): CookTimer {
  return startTimer(timer, now, getRemainingMs(timer, now));
}

/** Adds one minute. A timer that has elapsed runs again, for a minute from `now`. */
export function extendTimer(timer: CookTimer, now: number): CookTimer {
  const remainingMs = getRemainingMs(timer, now) + EXTENSION_MS;
  const extended = { ...timer, durationMs: timer.durationMs + EXTENSION_MS };
  return extended.state === 'paused'
    ? { ...extended, remainingMs }
    : startTimer(extended, now, remainingMs);
}

/** "0:45", "10:00", "1:30:00". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
