import { View } from 'react-native';
import type { DietaryOption } from '../../utils/dietaryOptions';
import { toggleValue } from '../../utils/toggleValue';
import { OptionTile } from '../OptionTile';

interface OptionGridProps<Value extends string> {
  options: Record<Value, DietaryOption>;
  columnCount: number;
  selectedValues: Value[];
  isDisabled?: boolean;
  onChange(selectedValues: Value[]): void;
}

export function OptionGrid<Value extends string>({
  options,
  columnCount,
  selectedValues,
  isDisabled,
  onChange,
}: OptionGridProps<Value>) {
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {(Object.keys(options) as Value[]).map(value => (
        <View
          key={value}
          className="p-[5px]"
          // Rounded down, so that a rounding error cannot wrap the last column.
          style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
        >
          <OptionTile
            {...options[value]}
            className="grow"
            isSelected={selectedValues.includes(value)}
            isDisabled={isDisabled}
            onPress={() => onChange(toggleValue(selectedValues, value))}
          />
        </View>
      ))}
    </View>
  );
}
