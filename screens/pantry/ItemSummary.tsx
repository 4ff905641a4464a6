import { View } from 'react-native';
import { ConflictBadge } from '../../components/ConflictBadge';
import { EXPIRY_TONES, ExpiryBadge } from '../../components/ExpiryBadge';
import { FoodTile } from '../../components/FoodTile';
import { Typography } from '../../components/Typography';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useFoodConflicts } from '../../hooks/useFoodConflicts';
import { useToday } from '../../hooks/useToday';
import type { PantryItem } from '../../services/api';
import { TONES } from '../../theme/colors';
import { getExpiryStatus } from '../../utils/expiry';

const MAX_LARGE_TITLE_LENGTH = 16;

interface ItemSummaryProps {
  food: Pick<PantryItem, 'name' | 'canonicalName' | 'expiryDate'>;
  caption: string;
}

export function ItemSummary({ food, caption }: ItemSummaryProps) {
  const today = useToday();
  const catalogue = useCatalogue();
  const getConflicts = useFoodConflicts();
  const status = getExpiryStatus(food.expiryDate, today);
  const ingredient =
    catalogue.get(food.canonicalName) ?? catalogue.findSimilar(food.name);
  return (
    <View className="flex-row items-center gap-4">
      <FoodTile
        size={80}
        emoji={ingredient?.icon}
        background={TONES[EXPIRY_TONES[status]].background}
      />
      <View className="flex-1 gap-0.5">
        <Typography
          variant={
            food.name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'
          }
          numberOfLines={2}
        >
          {food.name}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {caption}
        </Typography>
        <View className="flex-row flex-wrap gap-1.5">
          {status !== 'fresh' && (
            <ExpiryBadge expiryDate={food.expiryDate} today={today} />
          )}
          <ConflictBadge conflicts={getConflicts(food)} />
        </View>
      </View>
    </View>
  );
}
