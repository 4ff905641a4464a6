import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import pluralize from 'pluralize';
import { ListRow } from '../../components/ListRow';
import { useHousehold } from '../../hooks/useHousehold';
import { SettingsSection } from './SettingsSection';

export function KitchenSection() {
  const navigation = useNavigation();
  const stapleCount = useHousehold().staples.length;
  return (
    <SettingsSection title="Kitchen">
      <ListRow
        icon={Archive}
        title="Always in my cupboard"
        value={
          stapleCount > 0 ? pluralize('food', stapleCount, true) : undefined
        }
        hasChevron
        onPress={() => navigation.navigate('Staples')}
      />
      <ListRow
        icon={ReceiptText}
        title="Receipt history"
        hasChevron
        onPress={() => navigation.navigate('ReceiptHistory')}
      />
    </SettingsSection>
  );
}
