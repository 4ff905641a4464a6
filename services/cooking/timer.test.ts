import {
  extendTimer,
  formatCountdown,
  getRemainingMs,
  pauseTimer,
  resumeTimer,
  startTimer,
} from './timer';

const MINUTE_MS = 60_000;

const timer = startTimer(
  { stepIndex: 0, recipeTitle: 'Soup', durationMs: 10 * MINUTE_MS },
  0,
);

it('stays at zero after the deadline', () => {
  expect(getRemainingMs(timer, 11 * MINUTE_MS)).toBe(0);
});

it('moves the deadline by the length of a pause', () => {
  const paused = pauseTimer(timer, 4 * MINUTE_MS);
  expect(resumeTimer(paused, 9 * MINUTE_MS)).toMatchObject({
    deadline: 15 * MINUTE_MS,
  });
});

it('stays paused when it is extended', () => {
  const paused = pauseTimer(timer, 4 * MINUTE_MS);
  expect(extendTimer(paused, 5 * MINUTE_MS)).toMatchObject({
    state: 'paused',
    remainingMs: 7 * MINUTE_MS,
  });
});

it('runs for a whole minute when it is extended after the deadline', () => {
  expect(extendTimer(timer, 15 * MINUTE_MS)).toMatchObject({
    deadline: 16 * MINUTE_MS,
  });
});

it.each([
  [5, '0:05'],
  [600, '10:00'],
  [3665, '1:01:05'],
])('formats %i seconds as %s', (totalSeconds, expected) => {
  expect(formatCountdown(totalSeconds)).toBe(expected);
});
