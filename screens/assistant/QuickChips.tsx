import Trash2 from 'lucide-react-native/icons/trash-2';
import { ScrollView, View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';

const CHIPS = [
  { label: 'Spicy', emoji: '🌶', message: 'Something spicy' },
  { label: 'Light', emoji: '🥗', message: 'Something light' },
  { label: '15 minutes', emoji: '⏱️', message: 'Something in 15 minutes' },
];

interface QuickChipsProps {
  isDisabled: boolean;
  onSend(text: string): void;
  /** Adds the button that clears the history. */
  onClear?(): void;
}

export function QuickChips({ isDisabled, onSend, onClear }: QuickChipsProps) {
  return (
    <View className="-mx-5 -mb-1 -mt-2 flex-row items-center">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View className="flex-row gap-1.5 pl-5">
          {CHIPS.map(({ label, emoji, message }) => (
            <FilterChip
              key={label}
              label={label}
              emoji={emoji}
              isDisabled={isDisabled}
              onPress={() => onSend(message)}
            />
          ))}
        </View>
      </ScrollView>
      {onClear && (
        <IconButton
          variant="plain"
          icon={Trash2}
          label="Clear chat"
          isDisabled={isDisabled}
          onPress={onClear}
          className="mr-3"
        />
      )}
    </View>
  );
}
