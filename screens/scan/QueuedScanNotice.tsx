import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Toast } from '../../components/Toast';
import {
  useIsUploadBlocked,
  useQueuedReceipts,
} from '../../hooks/useReceiptUploads';
import { useIsOnline } from '../../services/device';

/** Shows a toast for as long as scans cannot be uploaded, and `children` otherwise. */
export function QueuedScanNotice({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isBlocked = useIsUploadBlocked();
  const scans = useQueuedReceipts().filter(({ stage }) => stage === 'waiting');
  const [oldestScan] = scans;
  if (!isBlocked || !oldestScan) {
    return children;
  }
  const isSingle = scans.length === 1;
  const pronoun = isSingle ? 'it' : 'them';
  const { receiptId } = oldestScan;
  const viewAction = {
    label: 'View',
    onPress: () => navigation.navigate('ReceiptReview', { receiptId }),
  };
  return (
    <Toast
      key={scans.length}
      icon={CloudOff}
      title={isSingle ? 'Photo saved' : `${scans.length} receipts saved`}
      message={
        isOnline
          ? `We couldn’t send ${pronoun} yet, and will keep trying.`
          : `We’ll read ${pronoun} when you’re back online.`
      }
      action={isOnline ? viewAction : undefined}
    />
  );
}
