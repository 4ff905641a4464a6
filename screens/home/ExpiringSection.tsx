import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ComponentType, useMemo } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useFoodConflicts } from '../../hooks/useFoodConflicts';
import type { TabScreenProps } from '../../navigation/types';
import type { CalendarDate, PantryItem } from '../../services/api';
import { listExpiringItems } from '../../utils/expiry';
import { Carousel } from './Carousel';
import { type ExpiringItemProps, ExpiryRow, ExpiryTile } from './ExpiringItem';

/** Fewer tiles would leave most of the width empty. */
const MIN_TILE_COUNT = 3;
/** "See all" leads to the rest. */
const MAX_TILE_COUNT = 12;

interface ExpiringSectionProps {
  items: PantryItem[];
  today: CalendarDate;
}

export function ExpiringSection({ items, today }: ExpiringSectionProps) {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const catalogue = useCatalogue();
  const getFoodConflicts = useFoodConflicts();
  const expiringItems = useMemo(
    () => listExpiringItems(items, today),
    [items, today],
  );

  function openPantry() {
    navigation.navigate('Pantry', { filter: 'expiring' });
  }

  /** No recipe uses a food that the catalogue lacks, such as leftovers. */
  function getPressProps({ canonicalName }: PantryItem) {
    return catalogue.get(canonicalName)
      ? {
          accessibilityHint: 'Lists the recipes that use it',
          onPress: () =>
            navigation.navigate('RecipeSearch', { ingredient: canonicalName }),
        }
      : { accessibilityHint: 'Shows it in the pantry', onPress: openPantry };
  }

  function renderItems(Item: ComponentType<ExpiringItemProps>) {
    return expiringItems
      .slice(0, MAX_TILE_COUNT)
      .map(item => (
        <Item
          key={item.id}
          item={item}
          emoji={catalogue.get(item.canonicalName)?.icon}
          conflicts={getFoodConflicts(item)}
          today={today}
          {...getPressProps(item)}
        />
      ));
  }

  if (expiringItems.length === 0) {
    return (
      <SurfaceCard>
        <ListRow icon={CircleCheck} title="Nothing is due in the next 3 days" />
      </SurfaceCard>
    );
  }
  return (
    <View>
      <SectionTitle
        title="Use it up"
        action={{
          label:
            expiringItems.length > 1
              ? `See all ${expiringItems.length}`
              : 'See in pantry',
          onPress: openPantry,
        }}
      />
      {expiringItems.length < MIN_TILE_COUNT ? (
        <RowGroup>{renderItems(ExpiryRow)}</RowGroup>
      ) : (
        <Carousel>{renderItems(ExpiryTile)}</Carousel>
      )}
    </View>
  );
}
