import clsx from 'clsx';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { Pressable, View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { ConflictBadge } from '../../../components/ConflictBadge';
import { FoodIcon } from '../../../components/FoodIcon';
import { SwipeActionRow } from '../../../components/SwipeActionRow';
import { Typography } from '../../../components/Typography';
import type { Conflict } from '../../../services/api';
import { describeConflicts } from '../../../utils/conflicts';
import { formatAmounts, type ShoppingRow } from '../../../utils/shoppingRows';

interface ChecklistRowProps {
  row: ShoppingRow;
  emoji: string | undefined;
  conflicts: Conflict[];
  onCheck(isChecked: boolean): void;
  onEdit(): void;
  onDelete(): void;
}

function describePurpose({ notes, items }: ShoppingRow): string | null {
  if (notes.length > 0) {
    return `For ${notes.join(', ')}`;
  }
  const isSuggested = items.some(({ source }) => source === 'smart_plan');
  return isSuggested ? 'For the smart plan' : null;
}

export function ChecklistRow({
  row,
  emoji,
  conflicts,
  onCheck,
  onEdit,
  onDelete,
}: ChecklistRowProps) {
  const { name, isChecked } = row;
  const amountText = formatAmounts(row.amounts);
  const purpose = describePurpose(row);
  return (
    <SwipeActionRow
      itemId={row.id}
      actions={[
        { label: 'Edit', icon: Pencil, tone: 'info', onPress: onEdit },
        { label: 'Delete', icon: Trash, tone: 'danger', onPress: onDelete },
      ]}
    >
      {actionProps => (
        <View className="flex-row items-center pl-1">
          <Checkbox label={name} isChecked={isChecked} onChange={onCheck} />
          <Pressable
            {...actionProps}
            role="button"
            aria-label={[
              name,
              amountText,
              purpose,
              describeConflicts(conflicts),
            ]
              .filter(Boolean)
              .join(', ')}
            accessibilityHint="Edits the item"
            onPress={onEdit}
            className="min-h-[52px] flex-1 flex-row items-center gap-3 py-1.5 pl-0.5 pr-3.5 active:opacity-60"
          >
            <FoodIcon emoji={emoji} />
            <View className="flex-1">
              <Typography
                variant="bodyStrong"
                color={isChecked ? 'textSecondary' : 'textPrimary'}
                numberOfLines={2}
                className={clsx(isChecked && 'line-through')}
              >
                {name}
              </Typography>
              {purpose && (
                <Typography
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={2}
                >
                  {purpose}
                </Typography>
              )}
              <ConflictBadge
                conflicts={conflicts}
                className="my-1 self-start"
              />
            </View>
            <Typography
              variant="caption"
              color="textSecondary"
              className="max-w-[35%] text-right"
            >
              {amountText}
            </Typography>
          </Pressable>
        </View>
      )}
    </SwipeActionRow>
  );
}
