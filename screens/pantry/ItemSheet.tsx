import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Droplets from 'lucide-react-native/icons/droplets';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { LabelButton } from '../../components/LabelButton';
import { ModalSheet } from '../../components/ModalSheet';
import { Typography } from '../../components/Typography';
import { useCatalogue } from '../../hooks/useCatalogue';
import { usePantryActions } from '../../hooks/usePantry';
import { useToday } from '../../hooks/useToday';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { CalendarDate, PantryItem } from '../../services/api';
import { formatShortDate } from '../../utils/calendarDate';
import { describeQuantity } from '../../utils/quantity';
import { ActionTile } from './ActionTile';
import { ItemSummary } from './ItemSummary';
import { planStorageChanges, type StorageChange } from './storageChanges';
import { UsedAmountForm } from './UsedAmountForm';
import { useItemRemoval } from './useItemRemoval';

interface ItemSheetProps {
  item: PantryItem;
  onClose(): void;
}

/** The everyday actions on one item. */
export function ItemSheet({ item, onClose }: ItemSheetProps) {
  const today = useToday();
  const removal = useItemRemoval();
  const { editItem } = usePantryActions();
  const showUndoToast = useUndoToast();
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);
  const [undecidedChange, setUndecidedChange] = useState<StorageChange>();

  function applyChange(change: StorageChange, expiryDate: CalendarDate) {
    const isExpiryEstimated =
      item.isExpiryEstimated || expiryDate !== item.expiryDate;
    onClose();
    showUndoToast(
      `${item.name} ${change.pastTense}`,
      editItem(item, { ...change.edits, expiryDate, isExpiryEstimated }),
      expiryDate < today
        ? 'It’s still past its date.'
        : `Use by ${formatShortDate(expiryDate, today)}.`,
    );
  }

  /** An estimate replaces a printed or typed date only when the user agrees. */
  function requestChange(change: StorageChange) {
    if (item.isExpiryEstimated || change.estimatedExpiry === item.expiryDate) {
      applyChange(change, change.estimatedExpiry);
    } else {
      setUndecidedChange(change);
    }
  }

  function renderStep() {
    if (undecidedChange) {
      return (
        <ExpiryChoice
          change={undecidedChange}
          currentDate={item.expiryDate}
          onChoose={date => applyChange(undecidedChange, date)}
        />
      );
    }
    if (isEnteringAmount) {
      return (
        <UsedAmountForm
          item={item}
          onSubmit={amount => {
            onClose();
            removal.markUsed(item, amount);
          }}
        />
      );
    }
    return (
      <ItemActions
        item={item}
        onClose={onClose}
        onUseSome={() => setIsEnteringAmount(true)}
        onStorageChange={requestChange}
      />
    );
  }

  return (
    <ModalSheet title={item.name} isTitleHidden onClose={onClose}>
      <ItemSummary
        food={item}
        caption={`${describeQuantity(item)} · use by ${formatShortDate(item.expiryDate, today)}`}
      />
      {renderStep()}
    </ModalSheet>
  );
}

interface ItemActionsProps extends ItemSheetProps {
  onUseSome(): void;
  onStorageChange(change: StorageChange): void;
}

function ItemActions({
  item,
  onClose,
  onUseSome,
  onStorageChange,
}: ItemActionsProps) {
  const navigation = useNavigation();
  const removal = useItemRemoval();
  const catalogue = useCatalogue();
  const ingredient =
    catalogue.get(item.canonicalName) ?? catalogue.findSimilar(item.name);
  const changes = planStorageChanges(
    item,
    ingredient,
    catalogue.getShelfLife(ingredient),
    useToday(),
  );
  const closeAnd = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <ActionTile
          label="Used it all"
          icon={Check}
          tone="success"
          onPress={closeAnd(() => removal.markUsed(item))}
        />
        <ActionTile
          label="Used some"
          icon={ChartPie}
          tone="success"
          onPress={onUseSome}
        />
        <ActionTile
          label="Discard"
          icon={Trash2}
          tone="warning"
          onPress={closeAnd(() => removal.discard(item))}
        />
      </View>
      <View className="flex-row gap-2">
        {!item.openedOn && (
          <ActionTile
            label="Opened"
            icon={PackageOpen}
            tone="neutral"
            onPress={() => onStorageChange(changes.open)}
          />
        )}
        {item.location === 'freezer' ? (
          <ActionTile
            label="Thaw"
            icon={Droplets}
            tone="info"
            onPress={() => onStorageChange(changes.thaw)}
          />
        ) : (
          <ActionTile
            label="Freeze"
            icon={Snowflake}
            tone="info"
            onPress={() => onStorageChange(changes.freeze)}
          />
        )}
        <ActionTile
          label="Recipes"
          icon={ChefHat}
          tone="accent"
          onPress={closeAnd(() =>
            navigation.navigate('RecipeSearch', {
              ingredient: item.canonicalName,
            }),
          )}
        />
      </View>
      <LabelButton
        variant="outlined"
        icon={Pencil}
        label="Edit details"
        className="mt-2"
        onPress={closeAnd(() =>
          navigation.navigate('ItemEditor', { itemId: item.id }),
        )}
      />
    </View>
  );
}

interface ExpiryChoiceProps {
  change: StorageChange;
  currentDate: CalendarDate;
  onChoose(date: CalendarDate): void;
}

function ExpiryChoice({ change, currentDate, onChoose }: ExpiryChoiceProps) {
  const today = useToday();
  const currentText = formatShortDate(currentDate, today);
  const estimateText = formatShortDate(change.estimatedExpiry, today);
  return (
    <View className="gap-2">
      <Typography className="pb-2">
        {currentText} came from the label or from you. Once {change.pastTense},
        it usually keeps until {estimateText}.
      </Typography>
      <LabelButton
        label={`Change to ${estimateText}`}
        onPress={() => onChoose(change.estimatedExpiry)}
      />
      <LabelButton
        variant="outlined"
        label={`Keep ${currentText}`}
        onPress={() => onChoose(currentDate)}
      />
    </View>
  );
}
