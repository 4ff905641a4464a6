import pluralize from 'pluralize';
import { View } from 'react-native';
import { QuantityStepper } from '../../components/QuantityStepper';
import { SurfaceCard } from '../../components/SurfaceCard';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import { Typography } from '../../components/Typography';
import type { CalendarDate } from '../../services/api';
import { addDays, formatDate } from '../../utils/calendarDate';
import { formatLeftoversName } from '../../utils/leftovers';
import type { FoodDetails } from '../../utils/pantryItem';

const LEFTOVER_DAY_COUNT = 3;

/** Leftovers have no price: their ingredients were already counted. */
export function buildLeftovers(
  recipeTitle: string,
  portionCount: number,
  today: CalendarDate,
): FoodDetails {
  return {
    name: formatLeftoversName(recipeTitle),
    quantity: portionCount,
    unit: 'pcs',
    location: 'fridge',
    expiryDate: addDays(today, LEFTOVER_DAY_COUNT),
    isExpiryEstimated: true,
    price: null,
  };
}

interface LeftoversCardProps {
  /** 0 when no leftovers are saved. */
  portionCount: number;
  maxPortionCount: number;
  expiryDate: CalendarDate;
  onChange(portionCount: number): void;
}

export function LeftoversCard({
  portionCount,
  maxPortionCount,
  expiryDate,
  onChange,
}: LeftoversCardProps) {
  return (
    <SurfaceCard className="px-3.5 py-1.5">
      <ToggleSwitch
        label="Save leftovers"
        isOn={portionCount > 0}
        onChange={isOn => onChange(isOn ? 1 : 0)}
      />
      {portionCount > 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-2 pt-1">
          <Typography
            variant="caption"
            color="textSecondary"
            className="grow basis-20"
          >
            In the fridge until {formatDate(expiryDate, 'dddd')}
          </Typography>
          <QuantityStepper
            label="leftover portions"
            canDecrease={portionCount > 1}
            canIncrease={portionCount < maxPortionCount}
            onDecrease={() => onChange(portionCount - 1)}
            onIncrease={() => onChange(portionCount + 1)}
          >
            {pluralize('portion', portionCount, true)}
          </QuantityStepper>
        </View>
      )}
    </SurfaceCard>
  );
}
