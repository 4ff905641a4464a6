import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { FoodTile } from '../../components/FoodTile';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { usePantryItems } from '../../hooks/usePantry';
import type { Recipe } from '../../services/api';
import type { DeductionLine } from '../../services/cooking/deductionLines';
import { compareByExpiry } from '../../utils/expiry';
import { formatQuantity } from '../../utils/quantity';
import { DeductionLineRow } from './DeductionLineRow';
import { formatIngredientLabel } from './ingredientLabels';

function buildHint(line: DeductionLine, recipe: Recipe, scale: number): string {
  const labels = line.ingredientIndexes
    .flatMap(index => recipe.ingredients[index] ?? [])
    .map(ingredient => formatIngredientLabel(ingredient, scale));
  if (labels.length === 0) {
    return 'How much did you use?';
  }
  const request = `The recipe asks for ${labels.join(' and ')}.`;
  return line.precision === 'estimated'
    ? `${request} That’s about ${formatQuantity(line.proposedAmount, line.unit)}.`
    : `${request} How much was that?`;
}

interface DeductionListProps {
  lines: DeductionLine[];
  recipe: Recipe;
  scale: number;
  onChangeText(pantryItemId: string, text: string): void;
}

/** The exact amounts, then those to set by hand, then a way to add any other pantry item. */
export function DeductionList({
  lines,
  recipe,
  scale,
  onChangeText,
}: DeductionListProps) {
  const [isAdding, setIsAdding] = useState(false);
  const exactLines = lines.filter(({ precision }) => precision === 'exact');
  const manualLines = lines.filter(({ precision }) => precision !== 'exact');
  const otherItems = usePantryItems().filter(
    ({ id }) => !lines.some(({ item }) => item.id === id),
  );
  const renderLine = (line: DeductionLine, hint?: string) => (
    <DeductionLineRow
      key={line.item.id}
      line={line}
      hint={hint}
      onChangeText={text => onChangeText(line.item.id, text)}
    />
  );

  return (
    <View className="gap-2">
      {lines.length === 0 && (
        <RowGroup>
          <ListRow
            leading={<FoodTile />}
            title="Nothing to take from the pantry"
            subtitle="None of these ingredients are in it."
            className="py-3"
          />
        </RowGroup>
      )}
      {exactLines.length > 0 && (
        <View>
          <SectionTitle variant="overline" title="Take from pantry" />
          <RowGroup>{exactLines.map(line => renderLine(line))}</RowGroup>
        </View>
      )}
      {manualLines.length > 0 && (
        <View>
          <SectionTitle variant="overline" title="Set by hand" />
          <View className="gap-2">
            {manualLines.map(line =>
              renderLine(line, buildHint(line, recipe, scale)),
            )}
          </View>
        </View>
      )}
      {otherItems.length > 0 && (
        <LabelButton
          variant="text"
          isCompact
          icon={Plus}
          label="I used something else too"
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <OptionSheet
          title="What else did you use?"
          searchLabel="Search your pantry"
          options={otherItems.sort(compareByExpiry).map(item => ({
            value: item.id,
            label: item.name,
            detail: formatQuantity(item.quantity, item.unit),
          }))}
          onSelect={pantryItemId => onChangeText(pantryItemId, '')}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}
