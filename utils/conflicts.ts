import type { Allergen, Conflict, Diet } from '../services/api';
import { ALLERGEN_OPTIONS, DIET_OPTIONS } from './dietaryOptions';

/** Whether an allergen or a custom flag, rather than only a diet, is among `conflicts`. */
export function hasAllergyConflict(conflicts: Conflict[]): boolean {
  return conflicts.some(({ kind }) => kind !== 'diet');
}

function getConflictName({ kind, value }: Conflict): string {
  switch (kind) {
    case 'allergen':
      return ALLERGEN_OPTIONS[value as Allergen].label.toLowerCase();
    case 'diet':
      return DIET_OPTIONS[value as Diet].label.toLowerCase();
    case 'custom_flag':
      return value;
  }
}

/** "Contains peanut, sesame", or "Not vegan" when only a diet conflicts. Null when nothing does. */
export function describeConflicts(conflicts: Conflict[]): string | null {
  if (conflicts.length === 0) {
    return null;
  }
  if (!hasAllergyConflict(conflicts)) {
    return `Not ${conflicts.map(getConflictName).join(' or ')}`;
  }
  const allergies = conflicts.filter(({ kind }) => kind !== 'diet');
  return `Contains ${allergies.map(getConflictName).join(', ')}`;
}
