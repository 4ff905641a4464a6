import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Conflict } from '../services/api';
import { describeConflicts, hasAllergyConflict } from '../utils/conflicts';
import { StatusBadge } from './StatusBadge';

interface ConflictBadgeProps {
  conflicts: Conflict[];
  className?: string;
}

/** Names what a food conflicts with. Renders nothing when `conflicts` is empty. */
export function ConflictBadge({ conflicts, className }: ConflictBadgeProps) {
  const label = describeConflicts(conflicts);
  if (!label) {
    return null;
  }
  return (
    <StatusBadge
      label={label}
      tone={hasAllergyConflict(conflicts) ? 'danger' : 'warning'}
      icon={TriangleAlert}
      className={className}
    />
  );
}
