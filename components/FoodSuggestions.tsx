import { ScrollView, View } from 'react-native';
import { useCatalogue } from '../hooks/useCatalogue';
import type { FoodSuggestion } from '../utils/Catalogue';
import { FilterChip } from './FilterChip';

const MAX_SUGGESTION_COUNT = 8;

interface FoodSuggestionsProps {
  query: string;
  onSelect(suggestion: FoodSuggestion): void;
}

/** One scrolling row of the catalogue foods that match `query`. Renders nothing when none does. */
export function FoodSuggestions({ query, onSelect }: FoodSuggestionsProps) {
  const suggestions = useCatalogue().suggest(query, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2"
      >
        {suggestions.map(suggestion => (
          <FilterChip
            key={suggestion.ingredient.canonicalName}
            label={suggestion.name}
            emoji={suggestion.ingredient.icon}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
