const NO_BREAK_SPACE = '\u00a0';

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}

/** "Rice", "Rice and Eggs", or "Rice, Eggs, Peas and 2 more". */
export function joinNames(names: string[], maxNameCount = 3): string {
  const omittedCount = names.length - maxNameCount;
  const parts =
    omittedCount > 0
      ? [...names.slice(0, maxNameCount), `${omittedCount} more`]
      : names;
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)]
    .filter(Boolean)
    .join(' and ');
}
