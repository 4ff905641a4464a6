import pluralize from 'pluralize';

export function describeUnsentChanges(unsentCount: number): string {
  const changes = pluralize('change', unsentCount, true);
  return `${changes} on this phone ${unsentCount === 1 ? 'hasn’t' : 'haven’t'} synced yet and will be lost.`;
}
