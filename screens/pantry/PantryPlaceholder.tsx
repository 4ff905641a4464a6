import { useNavigation } from '@react-navigation/native';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import { FoodRowsSkeleton } from '../../components/FoodRowsSkeleton';
import { LoadErrorPlaceholder } from '../../components/LoadErrorPlaceholder';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useInitialSync, useSynchronize } from '../../hooks/useSync';
import type { TabScreenProps } from '../../navigation/types';
import type { PantryFilter } from './pantrySections';

/** The state of a pantry with no items: loading, unreachable or empty. */
export function EmptyPantry() {
  const navigation = useNavigation<TabScreenProps<'Pantry'>['navigation']>();
  const { isLoaded, error } = useInitialSync();
  const synchronize = useSynchronize();
  if (error) {
    return (
      <LoadErrorPlaceholder
        title="We couldn’t load your pantry"
        error={error}
        onRetry={synchronize}
      />
    );
  }
  if (!isLoaded) {
    return <FoodRowsSkeleton label="Loading your pantry" />;
  }
  return (
    <StatusPlaceholder
      icon={Refrigerator}
      tone="success"
      emojis={['🥬', '🧀', '🍅']}
      title="Nothing on the shelves yet"
      message="Scan your last shop and we’ll sort it into fridge, freezer and cupboard."
      primaryAction={{
        label: 'Scan a receipt',
        icon: ScanLine,
        onPress: () => navigation.navigate('Scan'),
      }}
      secondaryAction={{
        label: 'Add an item',
        onPress: () => navigation.navigate('ItemEditor'),
      }}
    />
  );
}

interface NoMatchesProps {
  filter: PantryFilter;
  query: string;
  onShowAll(): void;
}

function describeNoMatches({ filter, query }: NoMatchesProps) {
  if (query) {
    return {
      title: `No “${query}” here`,
      message: 'Check the spelling, or look through everything.',
    };
  }
  if (filter === 'expiring') {
    return {
      title: 'Nothing is about to expire',
      message: 'Food that’s due in the next 3 days will appear here.',
    };
  }
  return {
    title: `Nothing in the ${filter}`,
    message: 'Your food is kept somewhere else.',
  };
}

export function NoMatches(props: NoMatchesProps) {
  return (
    <StatusPlaceholder
      icon={Search}
      tone="neutral"
      {...describeNoMatches(props)}
      secondaryAction={{ label: 'Show everything', onPress: props.onShowAll }}
    />
  );
}
