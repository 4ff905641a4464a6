import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { Location } from '../services/api';

export const LOCATION_OPTIONS: Record<
  Location,
  { label: string; icon: LucideIcon }
> = {
  fridge: { label: 'Fridge', icon: Refrigerator },
  freezer: { label: 'Freezer', icon: Snowflake },
  cupboard: { label: 'Cupboard', icon: Archive },
};
