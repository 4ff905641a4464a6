import clsx from 'clsx';
import { View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { FoodTile } from '../../components/FoodTile';
import { Typography } from '../../components/Typography';
import { useWindowSize } from '../../components/useWindowSize';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { DeductionLine } from '../../services/cooking/deductionLines';
import { addDecimals } from '../../utils/decimal';
import { formatQuantity } from '../../utils/quantity';
import { DeductionAmountField } from './DeductionAmountField';

function describeRemainder({ amount, availableAmount, unit }: DeductionLine) {
  if (!amount) {
    return `You have ${formatQuantity(availableAmount, unit)}`;
  }
  const remainder = addDecimals(availableAmount, -amount);
  return remainder > 0
    ? `${formatQuantity(remainder, unit)} left`
    : 'All used up';
}

interface DeductionLineRowProps {
  line: DeductionLine;
  /** Why the amount needs checking. A row with a hint is a tinted card of its own. */
  hint?: string;
  onChangeText(text: string): void;
}

export function DeductionLineRow({
  line,
  hint,
  onChangeText,
}: DeductionLineRowProps) {
  const catalogue = useCatalogue();
  const { isNarrow } = useWindowSize();
  const { name, canonicalName } = line.item;
  return (
    <View
      className={clsx(
        'gap-1.5 px-3.5',
        hint ? 'rounded-large bg-warning-subtle py-3' : 'py-2',
      )}
    >
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View
          className={clsx(
            'grow flex-row items-center gap-3',
            isNarrow ? 'basis-24' : 'basis-40',
          )}
        >
          {!isNarrow && (
            <FoodTile
              emoji={catalogue.get(canonicalName)?.icon}
              background={hint ? 'surface' : 'surfaceMuted'}
            />
          )}
          <View accessible className="flex-1">
            <Typography variant="bodyStrong" numberOfLines={2}>
              {name}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {describeRemainder(line)}
            </Typography>
          </View>
        </View>
        <DeductionAmountField
          line={line}
          background={hint ? 'surface' : 'muted'}
          onChangeText={onChangeText}
        />
      </View>
      {line.amount === null && (
        <FieldError message="Enter a number, like 2 or 1.5." />
      )}
      {hint && line.amount !== null && (
        <Typography variant="caption" color="warning">
          {hint}
        </Typography>
      )}
    </View>
  );
}
