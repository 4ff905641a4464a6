import CircleCheck from 'lucide-react-native/icons/circle-check';
import pluralize from 'pluralize';
import { useShowToast } from '../../components/ToastProvider';
import { useShoppingNeeds } from '../../hooks/useShoppingList';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { FoodNeed } from '../../utils/shoppingNeeds';
import { joinNames } from '../../utils/text';

/** Returns a function that lists what `needs` leave uncovered, and reports the result in a toast. */
export function useAddMissing() {
  const { addNeeds } = useShoppingNeeds();
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();

  return (needs: FoodNeed[], ignoredRecipeTitles?: string[]) => {
    const { names, undo } = addNeeds(needs, ignoredRecipeTitles);
    if (names.length === 0) {
      showToast({
        icon: CircleCheck,
        title: 'Nothing to add',
        message: 'It’s all in your pantry or on your list.',
      });
      return;
    }
    showUndoToast(
      `${pluralize('item', names.length, true)} added to your list`,
      undo,
      joinNames(names),
    );
  };
}
