import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useUploadQueue } from '../../hooks/useReceiptUploads';

/** Removes a scan that waits in the upload queue, and closes the screen. */
export function DeleteScanButton({ receiptId }: { receiptId: string }) {
  const navigation = useNavigation();
  const uploadQueue = useUploadQueue();
  const [isAsking, setIsAsking] = useState(false);

  function deleteScan() {
    setIsAsking(false);
    navigation.goBack();
    uploadQueue.remove(receiptId);
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        color="danger"
        label="Delete this scan"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        isVisible={isAsking}
        isDestructive
        icon={Trash2}
        title="Delete this scan?"
        message="We haven’t read it yet, so you’d need the receipt to scan it again."
        confirmLabel="Delete scan"
        cancelLabel="Keep it"
        onConfirm={deleteScan}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
