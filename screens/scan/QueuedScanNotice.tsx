import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Toast } from '../../components/Toast';
import {
  useIsUploadBlocked,
  useQueuedReceipts,
} from '../../hooks/useReceiptUploads';

/** Shows a toast for as long as scans wait for a connection, and `children` otherwise. */
export function QueuedScanNotice({ children }: { children?: ReactNode }) {
  const isBlocked = useIsUploadBlocked();
  const waitingCount = useQueuedReceipts().filter(
    ({ stage }) => stage === 'waiting',
  ).length;
  if (!isBlocked || waitingCount === 0) {
    return children;
  }
  const isSingle = waitingCount === 1;
  return (
    <Toast
      key={waitingCount}
      icon={CloudOff}
      title={isSingle ? 'Photo saved' : `${waitingCount} receipts saved`}
      message={`We’ll read ${isSingle ? 'it' : 'them'} when you’re back online.`}
    />
  );
}
