import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import pluralize from 'pluralize';
import { useState } from 'react';
import { AlertCard } from '../../components/AlertCard';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LabelButton } from '../../components/LabelButton';
import { useShowToast } from '../../components/ToastProvider';
import { useUndoReceipt } from '../../hooks/useReceipts';
import { useToday } from '../../hooks/useToday';
import {
  describeError,
  type Receipt,
  type ReceiptUndoResult,
} from '../../services/api';
import { describeConfirmation } from './describeReceipt';
import { ReceiptLineList } from './ReceiptLineList';
import { ReceiptSummaryCard } from './ReceiptSummaryCard';
import { ReceiptLayout } from './ReceiptLayout';

function describeUndo({ removedCount, keptCount }: ReceiptUndoResult) {
  return {
    title: `${pluralize('item', removedCount, true)} removed from your pantry`,
    message:
      keptCount > 0
        ? `We kept ${keptCount} that you’d used or changed.`
        : undefined,
  };
}

export function ConfirmedReceipt({ receipt }: { receipt: Receipt }) {
  const today = useToday();
  const showToast = useShowToast();
  const undo = useUndoReceipt(receipt.id);
  const [isAsking, setIsAsking] = useState(false);

  function undoReceipt() {
    undo.mutate(undefined, {
      onSuccess: result => {
        setIsAsking(false);
        showToast(describeUndo(result));
      },
    });
  }

  return (
    <ReceiptLayout
      title="Receipt"
      isScrollable={false}
      footer={
        <LabelButton
          variant="outlined"
          icon={Undo2}
          label="Undo this receipt"
          onPress={() => setIsAsking(true)}
        />
      }
    >
      <ReceiptLineList
        lines={receipt.lines}
        header={
          <>
            <AlertCard
              tone="success"
              icon={CircleCheck}
              title="Added to your pantry"
              message={describeConfirmation(receipt, today)}
            />
            <ReceiptSummaryCard receipt={receipt} />
          </>
        }
      />
      <ConfirmSheet
        isVisible={isAsking}
        isDestructive
        icon={Undo2}
        title="Undo this receipt?"
        message="Its items leave your pantry, except any that you’ve used or changed. You can confirm it again later."
        confirmLabel="Remove its items"
        cancelLabel="Keep its items"
        isBusy={undo.isPending}
        error={undo.error ? describeError(undo.error) : undefined}
        onConfirm={undoReceipt}
        onCancel={() => setIsAsking(false)}
      />
    </ReceiptLayout>
  );
}
