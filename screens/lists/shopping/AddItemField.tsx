import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../../components/FieldError';
import { FoodSuggestions } from '../../../components/FoodSuggestions';
import { IconButton } from '../../../components/IconButton';
import { LineIcon } from '../../../components/LineIcon';
import { PlainTextInput } from '../../../components/PlainTextInput';
import { useShowToast } from '../../../components/ToastProvider';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useShoppingActions } from '../../../hooks/useShoppingList';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { combineUndos } from '../../../utils/combineUndos';
import { MAX_FOOD_NAME_LENGTH } from '../../../utils/foodName';
import { MAX_QUANTITY } from '../../../utils/quantity';
import {
  parseShoppingEntry,
  type ShoppingEntry,
} from '../../../utils/shoppingEntry';
import { formatAmounts, type ShoppingRow } from '../../../utils/shoppingRows';

function findEntryError({ name, amount }: ShoppingEntry): string | undefined {
  if (name === '') {
    return 'Say what to buy, like “2 kg potatoes”.';
  }
  if (amount && amount.quantity > MAX_QUANTITY) {
    return 'That’s too large. Enter up to a million.';
  }
}

export function AddItemField({ rows }: { rows: ShoppingRow[] }) {
  const catalogue = useCatalogue();
  const { addEntry, deleteRows } = useShoppingActions();
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const typedEntry = parseShoppingEntry(text, catalogue);
  const hasText = text.trim() !== '';

  function submitEntry(entry: ShoppingEntry) {
    const entryError = findEntryError(entry);
    setError(entryError);
    if (entryError) {
      return;
    }
    setText('');
    const canonicalName = catalogue.getCanonicalName(entry.name);
    const foodRows = rows.filter(row => row.canonicalName === canonicalName);
    const listedRow = foodRows.find(({ isChecked }) => !isChecked);
    if (listedRow && !entry.amount) {
      showToast({ title: 'Already on your list', message: listedRow.name });
      return;
    }
    // A ticked row of the same food is from an earlier shop.
    const undo = combineUndos([
      deleteRows(foodRows.filter(({ isChecked }) => isChecked)),
      addEntry(entry),
    ]);
    showUndoToast(
      `${entry.name} added`,
      undo,
      entry.amount ? formatAmounts([entry.amount]) : undefined,
    );
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2.5 rounded-full border border-border bg-surface pl-4 pr-0.5">
        <LineIcon icon={Plus} color="accent" size={18} />
        <PlainTextInput
          aria-label="Add an item"
          accessibilityHint={error ?? 'For example, 2 kg potatoes'}
          placeholder="Add an item"
          autoCorrect={false}
          maxLength={MAX_FOOD_NAME_LENGTH}
          returnKeyType="done"
          // The keyboard stays open for the next item, until an empty field is submitted.
          submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
          className="min-h-12 min-w-0 flex-1 px-0 py-2"
          value={text}
          onChangeText={newText => {
            setText(newText);
            setError(undefined);
          }}
          onSubmitEditing={() => hasText && submitEntry(typedEntry)}
        />
        {hasText && (
          <IconButton
            variant="accent"
            icon={ArrowUp}
            label="Add to list"
            onPress={() => submitEntry(typedEntry)}
          />
        )}
      </View>
      {error && <FieldError message={error} />}
      <FoodSuggestions
        query={typedEntry.name}
        onSelect={({ name }) => submitEntry({ ...typedEntry, name })}
      />
    </View>
  );
}
