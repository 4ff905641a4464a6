import Trash2 from 'lucide-react-native/icons/trash-2';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDeleteReceipt } from '../../hooks/useReceipts';
import { describeError } from '../../services/api';

interface DeleteReceiptSheetProps {
  receiptId: string;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteReceiptSheet({
  receiptId,
  onDeleted,
  onCancel,
}: DeleteReceiptSheetProps) {
  const deletion = useDeleteReceipt(receiptId);
  return (
    <ConfirmSheet
      isDestructive
      icon={Trash2}
      title="Delete this receipt?"
      message="Its photo goes too. Your pantry won’t change."
      confirmLabel="Delete receipt"
      cancelLabel="Keep it"
      isBusy={deletion.isPending}
      error={deletion.error ? describeError(deletion.error) : undefined}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
      onCancel={onCancel}
    />
  );
}
