import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { RecipeSummary } from '../../services/api';
import type { Tone } from '../../theme/colors';
import { describeConflicts, hasAllergyConflict } from '../../utils/conflicts';
import { StatusBadge } from '../StatusBadge';

type Coverage = Pick<RecipeSummary, 'conflicts' | 'missingCount'>;

export function getCoverageStatus({ conflicts, missingCount }: Coverage): {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
} {
  if (hasAllergyConflict(conflicts)) {
    return { label: 'Allergen conflict', tone: 'danger', icon: TriangleAlert };
  }
  const dietLabel = describeConflicts(conflicts);
  if (dietLabel) {
    return { label: dietLabel, tone: 'warning', icon: TriangleAlert };
  }
  return missingCount > 0
    ? { label: `Missing ${missingCount}`, tone: 'neutral' }
    : { label: 'Have all', tone: 'success', icon: Check };
}

interface CoverageBadgeProps {
  recipe: Coverage;
  className?: string;
}

export function CoverageBadge({ recipe, className }: CoverageBadgeProps) {
  return <StatusBadge {...getCoverageStatus(recipe)} className={className} />;
}
