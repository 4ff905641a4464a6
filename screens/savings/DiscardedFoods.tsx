import Sprout from 'lucide-react-native/icons/sprout';
import { View } from 'react-native';
import { FoodTile } from '../../components/FoodTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { Savings } from '../../services/api';
import { formatApproximateMoney } from '../../utils/money';

function formatOccurrences(count: number): string {
  return ['Once', 'Twice'][count - 1] ?? `${count} times`;
}

export function DiscardedFoods({ savings }: { savings: Savings }) {
  const catalogue = useCatalogue();
  const { mostDiscarded, currency } = savings;
  return (
    <View>
      <SectionTitle title="Most often thrown away" />
      <RowGroup>
        {mostDiscarded.length === 0 && (
          <ListRow
            icon={Sprout}
            title="Nothing thrown away"
            subtitle="Food you discard shows up here."
            className="py-3.5"
          />
        )}
        {mostDiscarded.map(({ canonicalName, discardCount, value }) => (
          <ListRow
            key={canonicalName}
            accessible
            leading={<FoodTile emoji={catalogue.get(canonicalName)?.icon} />}
            title={catalogue.getDisplayName(canonicalName)}
            subtitle={formatOccurrences(discardCount)}
            value={
              value > 0 ? formatApproximateMoney(value, currency) : undefined
            }
          />
        ))}
      </RowGroup>
    </View>
  );
}
