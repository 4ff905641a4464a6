import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { ActionFooter } from '../../components/ActionFooter';
import { AlertCard } from '../../components/AlertCard';
import { FoodFields } from '../../components/FoodFields';
import { IconButton } from '../../components/IconButton';
import { LabelButton } from '../../components/LabelButton';
import { ScreenContainer } from '../../components/ScreenContainer';
import { TitleBar } from '../../components/TitleBar';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useFoodForm } from '../../hooks/useFoodForm';
import { usePantryActions } from '../../hooks/usePantry';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { StackScreenProps } from '../../navigation/types';
import type { PantryItem } from '../../services/api';
import { formatDate } from '../../utils/calendarDate';
import { type FoodDetails, pickEditedDetails } from '../../utils/pantryItem';
import { estimateExpiry, estimateExpiryAfterMove } from '../../utils/shelfLife';
import { ItemSummary } from './ItemSummary';
import { useItemRemoval } from './useItemRemoval';

function describeOrigin({ storeName, purchasedOn }: PantryItem): string {
  const date = formatDate(purchasedOn, 'ddd D MMM');
  return storeName ? `From ${storeName}, ${date}` : `Added ${date}`;
}

export function ItemEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ItemEditor'>) {
  const item = useRecord('pantryItems', route.params?.itemId);
  // Edits are measured against the item as it was opened, because a pull can change it meanwhile.
  const [openedItem] = useState(item);
  const [isDone, setIsDone] = useState(false);
  const today = useToday();
  const catalogue = useCatalogue();
  const { addItem, editItem } = usePantryActions();
  const removal = useItemRemoval();
  const showUndoToast = useUndoToast();

  function save(details: FoodDetails) {
    if (item && openedItem) {
      const edits = pickEditedDetails(openedItem, details);
      if (Object.keys(edits).length > 0) {
        editItem(item, edits);
      }
    } else {
      const title = `${details.name} added to the ${details.location}`;
      showUndoToast(title, addItem(details));
    }
    setIsDone(true);
  }

  const form = useFoodForm({
    food: openedItem,
    fixedFields: openedItem && {
      quantity: !hasUntouchedEstimate(openedItem),
      location: true,
    },
    estimateExpiry: (shelfLife, location) =>
      openedItem
        ? estimateExpiryAfterMove(openedItem, shelfLife, location, today)
        : estimateExpiry(shelfLife, location, today),
    onSubmit: save,
  });

  // Leaves after the render that turns the guard off.
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  const name = form.values.name.trim();
  const canonicalName =
    name === item?.name ? item.canonicalName : catalogue.getCanonicalName(name);
  const isRemoved = item !== undefined && item.state !== 'active' && !isDone;

  return (
    <ScreenContainer
      contentClassName="gap-5 pt-1"
      header={
        <TitleBar
          title={item ? 'Edit item' : 'Add item'}
          onClose={navigation.goBack}
        >
          {item && (
            <IconButton
              icon={Trash2}
              color="danger"
              label="Delete item"
              isDisabled={isDone}
              onPress={() => {
                removal.delete(item);
                setIsDone(true);
              }}
            />
          )}
        </TitleBar>
      }
      footer={
        <ActionFooter>
          <LabelButton
            label={item ? 'Save changes' : 'Add to pantry'}
            isBusy={form.isSubmitting || isDone}
            isDisabled={isRemoved}
            onPress={form.submitForm}
          />
        </ActionFooter>
      }
    >
      {isRemoved && (
        <AlertCard
          tone="info"
          title="No longer in your pantry"
          message="It was just used or removed on another phone."
        />
      )}
      <ItemSummary
        food={{
          name: name || 'New item',
          canonicalName,
          expiryDate: form.values.expiryDate,
        }}
        caption={
          item
            ? describeOrigin(item)
            : 'Type a name and we’ll fill in the rest.'
        }
      />
      <FoodFields form={form} />
      <UnsavedChangesGuard hasChanges={form.dirty && !isDone} />
    </ScreenContainer>
  );
}

/** Whether the quantity is still the estimate from the receipt, which a corrected name may replace. */
function hasUntouchedEstimate(item: PantryItem): boolean {
  return item.isQuantityEstimated && item.quantity === item.purchasedQuantity;
}
