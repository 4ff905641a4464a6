const MAX_NAME_COUNT = 3;

/** "Rice", "Rice and Eggs", or "Rice, Eggs, Peas and 2 more". */
export function joinNames(names: string[]): string {
  const otherCount = names.length - MAX_NAME_COUNT;
  const parts =
    otherCount > 0
      ? [...names.slice(0, MAX_NAME_COUNT), `${otherCount} more`]
      : names;
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)]
    .filter(Boolean)
    .join(' and ');
}
