import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import pluralize from 'pluralize';
import { ListRow } from '../../components/ListRow';
import { SurfaceCard } from '../../components/SurfaceCard';
import type { TabScreenProps } from '../../navigation/types';
import type { CalendarDate, PantryItem } from '../../services/api';
import { joinNames } from '../../utils/text';

interface ExpiredItemsRowProps {
  items: PantryItem[];
  today: CalendarDate;
}

/** Names the expired items and opens the pantry, which can clear them. Renders nothing when there are none. */
export function ExpiredItemsRow({ items, today }: ExpiredItemsRowProps) {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const names = items
    .filter(({ expiryDate }) => expiryDate < today)
    .map(({ name }) => name);
  if (names.length === 0) {
    return null;
  }
  return (
    <SurfaceCard>
      <ListRow
        icon={CircleAlert}
        title={`${pluralize('expired item', names.length, true)} to check`}
        subtitle={joinNames([...new Set(names)])}
        hasChevron
        onPress={() => navigation.navigate('Pantry', { filter: 'all' })}
      />
    </SurfaceCard>
  );
}
