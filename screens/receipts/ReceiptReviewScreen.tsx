import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { FoodRowsSkeleton } from '../../components/FoodRowsSkeleton';
import { IconButton } from '../../components/IconButton';
import { LoadErrorPlaceholder } from '../../components/LoadErrorPlaceholder';
import { isBeingParsed, useReceipt } from '../../hooks/useReceipts';
import {
  useQueuedReceipts,
  useUploadQueue,
} from '../../hooks/useReceiptUploads';
import type { StackScreenProps } from '../../navigation/types';
import {
  describeErrorCode,
  hasErrorCode,
  type Receipt,
} from '../../services/api';
import { isInProgress } from '../../services/sync';
import { ConfirmedReceipt } from './ConfirmedReceipt';
import { DeleteReceiptSheet } from './DeleteReceiptSheet';
import { DeleteScanButton } from './DeleteScanButton';
import { DuplicateReceipt } from './DuplicateReceipt';
import { ReceiptEditor } from './ReceiptEditor';
import { ReceiptProgress } from './ReceiptProgress';
import { ReceiptLayout } from './ReceiptLayout';
import { FAILURE_MESSAGES, UnreadableReceipt } from './UnreadableReceipt';

export function ReceiptReviewScreen({
  navigation,
  route,
}: StackScreenProps<'ReceiptReview'>) {
  const { receiptId } = route.params;
  const uploadQueue = useUploadQueue();
  const upload = useQueuedReceipts().find(
    entry => entry.receiptId === receiptId,
  );
  const isUploadInProgress = upload !== undefined && isInProgress(upload);
  const rejectionCode = upload?.errorCode;
  const {
    data: receipt,
    error,
    refetch,
  } = useReceipt(receiptId, {
    isEnabled: !isUploadInProgress && !rejectionCode,
  });

  // The user has seen the result: the receipt with its photos, or that it was deleted.
  const hasResult = receipt !== undefined || hasErrorCode(error, 'not_found');
  useEffect(() => {
    if (hasResult) {
      uploadQueue.remove(receiptId);
    }
  }, [hasResult, receiptId, uploadQueue]);

  // A rejected upload stays queued while this screen explains it.
  useEffect(
    () => () => {
      if (rejectionCode) {
        uploadQueue.remove(receiptId);
      }
    },
    [rejectionCode, receiptId, uploadQueue],
  );

  if (rejectionCode) {
    return (
      <UnreadableReceipt
        message={describeErrorCode(rejectionCode)}
        onAddByHand={() => navigation.replace('ItemEditor')}
      />
    );
  }
  if (receipt) {
    return <LoadedReceipt receipt={receipt} onDeleted={navigation.goBack} />;
  }
  if (error) {
    return (
      <ReceiptLayout>
        <LoadErrorPlaceholder
          title="We couldn’t open this receipt"
          error={error}
          onRetry={refetch}
        />
      </ReceiptLayout>
    );
  }
  const [photoId] = upload?.photoIds ?? [];
  return photoId ? (
    <ReceiptProgress
      photo={{ photoId }}
      blockedAction={
        upload?.stage === 'waiting' && (
          <DeleteScanButton receiptId={receiptId} />
        )
      }
    />
  ) : (
    <ReceiptLayout>
      <FoodRowsSkeleton label="Loading the receipt" />
    </ReceiptLayout>
  );
}

interface LoadedReceiptProps {
  receipt: Receipt;
  onDeleted(): void;
}

function LoadedReceipt({ receipt, onDeleted }: LoadedReceiptProps) {
  const [isEnteringByHand, setIsEnteringByHand] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  if (isBeingParsed(receipt)) {
    return <ReceiptProgress photo={{ receiptId: receipt.id, index: 0 }} />;
  }
  if (receipt.status === 'confirmed') {
    return <ConfirmedReceipt receipt={receipt} />;
  }
  if (receipt.duplicateStatus === 'certain') {
    return <DuplicateReceipt receipt={receipt} />;
  }
  if (receipt.status === 'review' || isEnteringByHand) {
    return <ReceiptEditor receipt={receipt} />;
  }
  return (
    <>
      <UnreadableReceipt
        message={FAILURE_MESSAGES[receipt.failure ?? 'no_items']}
        titleAction={
          <IconButton
            icon={Trash2}
            color="danger"
            label="Delete this receipt"
            onPress={() => setIsDeleting(true)}
          />
        }
        onAddByHand={() => setIsEnteringByHand(true)}
      />
      {isDeleting && (
        <DeleteReceiptSheet
          receiptId={receipt.id}
          onDeleted={onDeleted}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
