export interface DragOrigin {
  dayIndex: number;
  /** The centre of the dragged card, as a fraction of its day's height. */
  centreFraction: number;
}

/** Returns the index of the day under a card that moved down by `distance`. Beyond the week, it is the nearest day. */
export function findDropIndex(
  dayHeights: number[],
  { dayIndex, centreFraction }: DragOrigin,
  distance: number,
): number {
  const sumHeights = (dayCount: number) =>
    dayHeights.slice(0, dayCount).reduce((sum, height) => sum + height, 0);
  const centre =
    sumHeights(dayIndex) +
    (dayHeights[dayIndex] ?? 0) * centreFraction +
    distance;
  const index = dayHeights.findIndex(
    (_height, candidateIndex) => centre < sumHeights(candidateIndex + 1),
  );
  return index === -1 ? dayHeights.length - 1 : index;
}
