import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ExpiryBadge } from '../../components/ExpiryBadge';
import { FoodIcon } from '../../components/FoodIcon';
import { ListRow } from '../../components/ListRow';
import { PressableScale } from '../../components/PressableScale';
import { SectionTitle } from '../../components/SectionTitle';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Typography } from '../../components/Typography';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { TabScreenProps } from '../../navigation/types';
import type { CalendarDate, PantryItem } from '../../services/api';
import { formatRelativeDate } from '../../utils/calendarDate';
import { listExpiringItems } from '../../utils/expiry';
import { formatQuantity } from '../../utils/quantity';
import { Carousel } from './Carousel';

/** "See all" leads to the rest. */
const MAX_TILE_COUNT = 12;

interface ExpiringSectionProps {
  items: PantryItem[];
  today: CalendarDate;
}

export function ExpiringSection({ items, today }: ExpiringSectionProps) {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const catalogue = useCatalogue();
  const expiringItems = useMemo(
    () => listExpiringItems(items, today),
    [items, today],
  );

  if (expiringItems.length === 0) {
    return (
      <SurfaceCard>
        <ListRow icon={CircleCheck} title="Nothing is due in the next 3 days" />
      </SurfaceCard>
    );
  }
  return (
    <View>
      <SectionTitle
        title="Use it up"
        action={{
          label:
            expiringItems.length > 1
              ? `See all ${expiringItems.length}`
              : 'See in pantry',
          onPress: () => navigation.navigate('Pantry', { filter: 'expiring' }),
        }}
      />
      <Carousel>
        {expiringItems.slice(0, MAX_TILE_COUNT).map(item => (
          <ExpiryTile
            key={item.id}
            item={item}
            emoji={catalogue.get(item.canonicalName)?.icon}
            today={today}
            onPress={() =>
              navigation.navigate('RecipeSearch', {
                ingredient: item.canonicalName,
              })
            }
          />
        ))}
      </Carousel>
    </View>
  );
}

interface ExpiryTileProps {
  item: PantryItem;
  emoji?: string;
  today: CalendarDate;
  onPress(): void;
}

function ExpiryTile({ item, emoji, today, onPress }: ExpiryTileProps) {
  const dueDate = formatRelativeDate(item.expiryDate, today);
  return (
    <PressableScale
      role="button"
      aria-label={`${item.name}, due ${dueDate.toLowerCase()}`}
      accessibilityHint="Lists the recipes that use it"
      onPress={() => onPress()}
    >
      <SurfaceCard className="min-w-[98px] max-w-[152px] grow items-center gap-1 p-2.5">
        <FoodIcon emoji={emoji} size={40} />
        <View className="max-w-full grow">
          <Typography variant="label" numberOfLines={2} className="text-center">
            {item.name}
          </Typography>
          <Typography
            variant="caption"
            color="textSecondary"
            className="text-center"
          >
            {item.expiryDate === today
              ? formatQuantity(item.quantity, item.unit)
              : dueDate}
          </Typography>
        </View>
        <ExpiryBadge expiryDate={item.expiryDate} today={today} />
      </SurfaceCard>
    </PressableScale>
  );
}
