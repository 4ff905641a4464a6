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
  parseShoppingEntries,
  parseShoppingEntry,
  type ShoppingEntry,
} from '../../../utils/shoppingEntry';
import { formatAmounts, type ShoppingRow } from '../../../utils/shoppingRows';
import { joinNames } from '../../../utils/text';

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

  function listFoodRows({ name }: ShoppingEntry, isChecked: boolean) {
    const canonicalName = catalogue.getCanonicalName(name);
    return rows.filter(
      row => row.canonicalName === canonicalName && row.isChecked === isChecked,
    );
  }

  function submitEntries(entries: ShoppingEntry[]) {
    const entryError = entries.map(findEntryError).find(Boolean);
    setError(entryError);
    if (entryError) {
      return;
    }
    setText('');
    const newEntries = entries.filter(
      entry => entry.amount || listFoodRows(entry, false).length === 0,
    );
    if (newEntries.length === 0) {
      const listedRows = entries.flatMap(entry => listFoodRows(entry, false));
      showToast({
        title: 'Already on your list',
        message: joinNames(listedRows.map(({ name }) => name)),
      });
      return;
    }
    // A ticked row of the same food is from an earlier shop.
    const undo = combineUndos([
      deleteRows(newEntries.flatMap(entry => listFoodRows(entry, true))),
      ...newEntries.map(addEntry),
    ]);
    const amount = newEntries.length === 1 && newEntries[0]?.amount;
    showUndoToast(
      `${joinNames(newEntries.map(({ name }) => name))} added`,
      undo,
      amount ? formatAmounts([amount]) : undefined,
    );
  }

  function submitText() {
    submitEntries(parseShoppingEntries(text, catalogue));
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
          onSubmitEditing={() => hasText && submitText()}
        />
        {hasText && (
          <IconButton
            variant="accent"
            icon={ArrowUp}
            label="Add to list"
            onPress={submitText}
          />
        )}
      </View>
      {error && <FieldError message={error} />}
      <FoodSuggestions
        query={typedEntry.name}
        onSelect={({ name }) => submitEntries([{ ...typedEntry, name }])}
      />
    </View>
  );
}
