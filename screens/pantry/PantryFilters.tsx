import { ScrollView, View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { LOCATION_OPTIONS } from '../../components/locationOptions';
import { LOCATIONS } from '../../utils/shelfLife';
import type { PantryFilter } from './pantrySections';

interface PantryFiltersProps {
  value: PantryFilter;
  itemCount: number;
  expiringCount: number;
  onChange(filter: PantryFilter): void;
}

export function PantryFilters({
  value,
  itemCount,
  expiringCount,
  onChange,
}: PantryFiltersProps) {
  function renderChip(filter: PantryFilter, label: string) {
    return (
      <FilterChip
        key={filter}
        role="radio"
        label={label}
        isSelected={filter === value}
        onPress={() => onChange(filter)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Show">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5"
      >
        {renderChip('all', `All ${itemCount}`)}
        {(expiringCount > 0 || value === 'expiring') &&
          renderChip('expiring', `Expiring ${expiringCount}`)}
        {LOCATIONS.map(location =>
          renderChip(location, LOCATION_OPTIONS[location].label),
        )}
      </ScrollView>
    </View>
  );
}
