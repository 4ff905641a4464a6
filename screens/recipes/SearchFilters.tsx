import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { Cuisine, Diet } from '../../services/api';
import { DIET_OPTIONS } from '../../utils/dietaryOptions';
import type { RecipeFilters } from '../../utils/recipeFilters';
import { CUISINE_LABELS, formatMinutes } from '../../utils/recipeLabels';

const TIME_CHOICES = [15, 30, 45, 60].map(value => ({
  value,
  label: `Up to ${formatMinutes(value)}`,
}));

const CUISINE_CHOICES = Object.entries(CUISINE_LABELS).map(
  ([value, label]) => ({ value: value as Cuisine, label }),
);

const DIET_CHOICES = Object.entries(DIET_OPTIONS).map(([value, option]) => ({
  value: value as Diet,
  label: option.label,
  detail: option.description,
}));

interface SearchFiltersProps {
  filters: RecipeFilters;
  onChange(changes: RecipeFilters): void;
}

export function SearchFilters({ filters, onChange }: SearchFiltersProps) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-5">
          {filters.ingredient && (
            <IngredientChip
              canonicalName={filters.ingredient}
              onRemove={() => onChange({ ingredient: undefined })}
            />
          )}
          <ChoiceChip
            title="Time"
            options={TIME_CHOICES}
            value={filters.maxReadyTime}
            onChange={maxReadyTime => onChange({ maxReadyTime })}
          />
          <ChoiceChip
            title="Cuisine"
            options={CUISINE_CHOICES}
            value={filters.cuisine}
            onChange={cuisine => onChange({ cuisine })}
          />
          <ChoiceChip
            title="Diet"
            options={DIET_CHOICES}
            value={filters.diet}
            onChange={diet => onChange({ diet })}
          />
          <FilterChip
            role="checkbox"
            icon={Heart}
            label="Favourites"
            isSelected={filters.favouritesOnly}
            onPress={() =>
              onChange({ favouritesOnly: !filters.favouritesOnly })
            }
          />
        </View>
      </ScrollView>
    </View>
  );
}

interface ActiveChipProps {
  label: string;
  emoji?: string;
  onRemove(): void;
}

function ActiveChip({ label, emoji, onRemove }: ActiveChipProps) {
  return (
    <FilterChip
      isSelected
      label={label}
      aria-label={`Remove filter: ${label}`}
      emoji={emoji}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}

function IngredientChip({
  canonicalName,
  onRemove,
}: {
  canonicalName: string;
  onRemove(): void;
}) {
  const catalogue = useCatalogue();
  return (
    <ActiveChip
      label={`Uses ${catalogue.getDisplayName(canonicalName).toLowerCase()}`}
      emoji={catalogue.get(canonicalName)?.icon}
      onRemove={onRemove}
    />
  );
}

interface ChoiceChipProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function ChoiceChip<Value>({
  title,
  options,
  value,
  onChange,
}: ChoiceChipProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      {selectedOption ? (
        <ActiveChip
          label={selectedOption.label}
          onRemove={() => onChange(undefined)}
        />
      ) : (
        <FilterChip
          label={title}
          trailingIcon={ChevronDown}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
