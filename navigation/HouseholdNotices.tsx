import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncFailureBanner } from '../components/SyncFailureBanner';
import { useSession } from '../contexts/SessionContext';
import { ReadyReceiptBanner } from '../screens/receipts/ReadyReceiptBanner';

/** The banners that can appear over any screen of a household. */
export function HouseholdNotices() {
  const { household } = useSession();
  const insets = useSafeAreaInsets();
  if (!household) {
    return null;
  }
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-3 right-3 gap-2"
      style={{ top: insets.top + 4 }}
    >
      <ReadyReceiptBanner />
      <SyncFailureBanner />
    </View>
  );
}
