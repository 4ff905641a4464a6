import { View } from 'react-native';
import { ExpiryBadge } from '../../components/ExpiryBadge';
import { FoodIcon } from '../../components/FoodIcon';
import { FoodRow } from '../../components/FoodRow';
import { FoodTile } from '../../components/FoodTile';
import { PressableScale } from '../../components/PressableScale';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Typography } from '../../components/Typography';
import { useFoodConflicts } from '../../hooks/useFoodConflicts';
import type { CalendarDate, PantryItem } from '../../services/api';
import { formatRelativeDate } from '../../utils/calendarDate';
import { describeQuantity } from '../../utils/quantity';

export interface ExpiringItemProps {
  item: PantryItem;
  emoji?: string;
  today: CalendarDate;
  onPress(): void;
}

function getAccessibilityProps(item: PantryItem, today: CalendarDate) {
  const dueDate = formatRelativeDate(item.expiryDate, today).toLowerCase();
  return {
    'aria-label': `${item.name}, due ${dueDate}`,
    accessibilityHint: 'Lists the recipes that use it',
  };
}

/** The badge already says "Today", so an item that is due today shows its quantity. */
function describeItem(item: PantryItem, today: CalendarDate): string {
  return item.expiryDate === today
    ? describeQuantity(item)
    : formatRelativeDate(item.expiryDate, today);
}

export function ExpiryRow({ item, emoji, today, onPress }: ExpiringItemProps) {
  const getFoodConflicts = useFoodConflicts();
  return (
    <FoodRow
      {...getAccessibilityProps(item, today)}
      leading={<FoodTile emoji={emoji} />}
      name={item.name}
      details={describeItem(item, today)}
      trailing={<ExpiryBadge expiryDate={item.expiryDate} today={today} />}
      conflicts={getFoodConflicts(item)}
      onPress={() => onPress()}
    />
  );
}

export function ExpiryTile({ item, emoji, today, onPress }: ExpiringItemProps) {
  return (
    <PressableScale
      role="button"
      {...getAccessibilityProps(item, today)}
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
            {describeItem(item, today)}
          </Typography>
        </View>
        <ExpiryBadge expiryDate={item.expiryDate} today={today} />
      </SurfaceCard>
    </PressableScale>
  );
}
