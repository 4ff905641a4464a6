import Camera from 'lucide-react-native/icons/camera';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { LabelButton } from '../../components/LabelButton';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import type { ReceiptFailure } from '../../services/api';
import { ReceiptLayout } from './ReceiptLayout';
import { useOpenTab } from './useOpenTab';

export const FAILURE_MESSAGES: Record<ReceiptFailure, string> = {
  no_items:
    'Lay the receipt flat in good light and keep the total in the frame.',
  unreadable_image:
    'The photo was damaged on its way to us. Please take it again.',
  too_many_lines:
    'It has more than 300 lines. Scan each half as its own receipt.',
  processing_error:
    'Something went wrong on our side. Please take the photo again.',
};

interface UnreadableReceiptProps {
  message: string;
  titleAction?: ReactNode;
  onAddByHand(): void;
}

export function UnreadableReceipt({
  message,
  titleAction,
  onAddByHand,
}: UnreadableReceiptProps) {
  const { openScan } = useOpenTab();
  return (
    <ReceiptLayout
      titleAction={titleAction}
      footer={
        <>
          <LabelButton icon={Camera} label="Retake photo" onPress={openScan} />
          <LabelButton
            variant="outlined"
            label="Add lines by hand"
            onPress={onAddByHand}
          />
        </>
      }
    >
      <StatusPlaceholder
        icon={ReceiptText}
        tone="danger"
        emojis={['🧅', '🍋', '🌶️']}
        title="We couldn’t read that receipt"
        message={message}
      />
    </ReceiptLayout>
  );
}
