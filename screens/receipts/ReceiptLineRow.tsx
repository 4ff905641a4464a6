import Ban from 'lucide-react-native/icons/ban';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { FoodRow } from '../../components/FoodRow';
import { FoodTile } from '../../components/FoodTile';
import { GroupedRow, type GroupPosition } from '../../components/GroupedRow';
import { LabelButton } from '../../components/LabelButton';
import { LineIcon } from '../../components/LineIcon';
import { SwipeActionRow } from '../../components/SwipeActionRow';
import { Typography } from '../../components/Typography';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useFoodConflicts } from '../../hooks/useFoodConflicts';
import { useHousehold } from '../../hooks/useHousehold';
import type { CalendarDate, ReceiptLine } from '../../services/api';
import { formatShortDate } from '../../utils/calendarDate';
import { formatMoney } from '../../utils/money';
import { describeQuantity } from '../../utils/quantity';

export interface LineActions {
  edit(line: ReceiptLine): void;
  /** Accepts a doubtful line, or includes a skipped one. */
  accept(line: ReceiptLine): void;
  remove(line: ReceiptLine): void;
}

interface LineProps {
  line: ReceiptLine;
  today: CalendarDate;
}

function usePriceText({ price }: ReceiptLine): string | undefined {
  const { currency } = useHousehold();
  return price === null ? undefined : formatMoney(price, currency);
}

/** Returns the FoodRow props that every kind of food line shares. */
function useRowProps({ line, today }: LineProps, isMuted = false) {
  const price = usePriceText(line);
  // No-break spaces keep the date on one line.
  const expiry = `by ${formatShortDate(line.expiryDate, today)}`.replace(
    / /g,
    '\u00a0',
  );
  const icon = useCatalogue().get(line.canonicalName)?.icon;
  const background = line.needsReview && !isMuted ? 'surface' : 'surfaceMuted';
  return {
    name: line.name,
    details: [describeQuantity(line), line.category, expiry]
      .filter(Boolean)
      .join(' · '),
    conflicts: useFoodConflicts()(line),
    leading: <FoodTile emoji={icon} background={background} />,
    trailing: price && (
      <Typography
        variant="bodyStrong"
        color={isMuted ? 'textSecondary' : 'textPrimary'}
      >
        {price}
      </Typography>
    ),
    trailingLabel: price,
    isMuted,
  };
}

export function ReadOnlyLineRow({
  line,
  today,
  ...position
}: LineProps & GroupPosition) {
  return (
    <GroupedRow {...position}>
      <FoodRow {...useRowProps({ line, today }, true)} />
    </GroupedRow>
  );
}

interface EditableLineProps extends LineProps {
  actions: LineActions;
}

export function FoodLineRow({
  line,
  today,
  actions,
  ...position
}: EditableLineProps & GroupPosition) {
  const rowProps = useRowProps({ line, today });
  return (
    <GroupedRow {...position}>
      <SwipeActionRow
        itemId={line.id}
        actions={[
          {
            label: 'Delete',
            icon: X,
            tone: 'danger',
            onPress: () => actions.remove(line),
          },
        ]}
      >
        {actionProps => (
          <FoodRow
            {...rowProps}
            onPress={() => actions.edit(line)}
            {...actionProps}
          />
        )}
      </SwipeActionRow>
    </GroupedRow>
  );
}

export function DoubtfulLineRow({ line, today, actions }: EditableLineProps) {
  return (
    <View className="mb-2.5 rounded-large bg-warning-subtle pt-1">
      <FoodRow {...useRowProps({ line, today })} name={`${line.name}?`} />
      <View className="flex-row flex-wrap items-center justify-end gap-2 px-3.5 pb-3">
        <View className="grow basis-28">
          <Typography variant="label" color="warning">
            Please check
          </Typography>
          <Typography variant="caption" color="textSecondary" numberOfLines={2}>
            “{line.rawText}”
          </Typography>
        </View>
        <View className="flex-row gap-2">
          <LabelButton
            variant="outlined"
            isCompact
            label="Edit"
            aria-label={`Edit ${line.name}`}
            onPress={() => actions.edit(line)}
          />
          <LabelButton
            variant="inverse"
            isCompact
            label="Looks right"
            aria-label={`${line.name} looks right`}
            onPress={() => actions.accept(line)}
          />
        </View>
      </View>
    </View>
  );
}

export function SkippedLineRow({
  line,
  actions,
}: Omit<EditableLineProps, 'today'>) {
  const price = usePriceText(line);
  return (
    <View className="mt-2.5 rounded-large border border-dashed border-border-strong">
      <FoodRow
        isMuted
        name={line.name}
        details={['Skipped, not food', price].filter(Boolean).join(' · ')}
        conflicts={[]}
        leading={
          <View className="h-11 w-11 items-center justify-center rounded-medium bg-surface-muted">
            <LineIcon icon={Ban} color="textSecondary" />
          </View>
        }
        trailing={
          <LabelButton
            variant="text"
            isCompact
            label="Include"
            aria-label={`Include ${line.name}`}
            onPress={() => actions.accept(line)}
          />
        }
      />
    </View>
  );
}
