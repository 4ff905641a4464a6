import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Salad from 'lucide-react-native/icons/salad';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useHousehold } from '../../hooks/useHousehold';
import { ALLERGEN_OPTIONS, DIET_OPTIONS } from '../../utils/dietaryOptions';
import { capitalize } from '../../utils/foodName';
import { SettingsSection } from './SettingsSection';

function formatList(names: string[]): string {
  return capitalize(names.join(', ').toLowerCase()) || 'None';
}

export function DietarySection() {
  const navigation = useNavigation();
  const { allergens, customFlags, diets } = useHousehold();
  const allergenLabels = allergens.map(name => ALLERGEN_OPTIONS[name].label);
  return (
    <SettingsSection title="Allergies and diet">
      <ListRow
        icon={ShieldAlert}
        title="Allergens"
        aria-label={`Allergens, ${formatList(allergenLabels)}`}
        value={allergens.length === 0 ? 'None' : undefined}
        trailing={allergens.length > 0 && <Badges labels={allergenLabels} />}
        hasChevron
        onPress={() =>
          navigation.navigate('DietaryProfile', { section: 'allergens' })
        }
      />
      <ListRow
        icon={Flag}
        title="Also avoid"
        value={formatList(customFlags)}
        hasChevron
        onPress={() =>
          navigation.navigate('DietaryProfile', { section: 'customFlags' })
        }
      />
      <ListRow
        icon={Salad}
        title="Diets"
        value={formatList(diets.map(name => DIET_OPTIONS[name].label))}
        hasChevron
        onPress={() =>
          navigation.navigate('DietaryProfile', { section: 'diets' })
        }
      />
    </SettingsSection>
  );
}

function Badges({ labels }: { labels: string[] }) {
  return (
    <View className="flex-1 grow-[99] flex-row flex-wrap justify-end gap-1">
      {labels.map(label => (
        <StatusBadge key={label} tone="danger" label={label} />
      ))}
    </View>
  );
}
