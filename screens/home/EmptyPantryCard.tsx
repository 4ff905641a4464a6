import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { View } from 'react-native';
import { LabelButton } from '../../components/LabelButton';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Typography } from '../../components/Typography';
import type { TabScreenProps } from '../../navigation/types';
import { ReceiptIllustration } from './ReceiptIllustration';

export function EmptyPantryCard({ isFirstUse }: { isFirstUse: boolean }) {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  return (
    <SurfaceCard className="overflow-hidden">
      <ReceiptIllustration />
      <View className="gap-1 px-5 pb-2 pt-4">
        <Typography role="heading" variant="heading" className="text-center">
          {isFirstUse ? 'Your pantry starts here' : 'Your pantry is empty'}
        </Typography>
        <Typography color="textSecondary" className="mb-3 text-center">
          One photo adds your whole shop, with quantities and use-by dates.
        </Typography>
        <LabelButton
          icon={ScanLine}
          label={isFirstUse ? 'Scan your first receipt' : 'Scan a receipt'}
          onPress={() => navigation.navigate('Scan')}
        />
        <LabelButton
          variant="text"
          label="Add an item by hand"
          onPress={() => navigation.navigate('ItemEditor')}
        />
      </View>
    </SurfaceCard>
  );
}
