import { View } from 'react-native';
import { ConflictBadge } from '../../components/ConflictBadge';
import { ExpiryBadge } from '../../components/ExpiryBadge';
import { FoodIcon } from '../../components/FoodIcon';
import { FoodRow } from '../../components/FoodRow';
import { FoodTile } from '../../components/FoodTile';
import { PressableScale } from '../../components/PressableScale';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Typography } from '../../components/Typography';
import type { CalendarDate, Conflict, PantryItem } from '../../services/api';
import { formatRelativeDate } from '../../utils/calendarDate';
import { describeConflicts } from '../../utils/conflicts';
import { describeQuantity } from '../../utils/quantity';

export interface ExpiringItemProps {
  item: PantryItem;
  emoji?: string;
  conflicts: Conflict[];
  today: CalendarDate;
  accessibilityHint: string;
  onPress(): void;
}

function getButtonProps({
  item,
  conflicts,
  today,
  accessibilityHint,
  onPress,
}: ExpiringItemProps) {
  const dueDate = formatRelativeDate(item.expiryDate, today).toLowerCase();
  const labelParts = [
    item.name,
    `due ${dueDate}`,
    describeConflicts(conflicts),
  ];
  return {
    'aria-label': labelParts.filter(Boolean).join(', '),
    accessibilityHint,
    onPress: () => onPress(),
  };
}

/** The badge already says "Today", so an item that is due today shows its quantity. */
function describeItem(item: PantryItem, today: CalendarDate): string {
  return item.expiryDate === today
    ? describeQuantity(item)
    : formatRelativeDate(item.expiryDate, today);
}

export function ExpiryRow(props: ExpiringItemProps) {
  const { item, emoji, conflicts, today } = props;
  return (
    <FoodRow
      {...getButtonProps(props)}
      leading={<FoodTile emoji={emoji} />}
      name={item.name}
      details={describeItem(item, today)}
      trailing={<ExpiryBadge expiryDate={item.expiryDate} today={today} />}
      conflicts={conflicts}
    />
  );
}

export function ExpiryTile(props: ExpiringItemProps) {
  const { item, emoji, conflicts, today } = props;
  return (
    <PressableScale role="button" {...getButtonProps(props)}>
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
        <ConflictBadge conflicts={conflicts} />
        <ExpiryBadge expiryDate={item.expiryDate} today={today} />
      </SurfaceCard>
    </PressableScale>
  );
}
