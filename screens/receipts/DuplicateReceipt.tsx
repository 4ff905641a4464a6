import CopyX from 'lucide-react-native/icons/copy-x';
import Lock from 'lucide-react-native/icons/lock';
import pluralize from 'pluralize';
import { AlertCard } from '../../components/AlertCard';
import { LabelButton } from '../../components/LabelButton';
import { SectionTitle } from '../../components/SectionTitle';
import { useDeleteReceipt } from '../../hooks/useReceipts';
import { useToday } from '../../hooks/useToday';
import type { Receipt } from '../../services/api';
import { describeConfirmation } from './describeReceipt';
import { ReceiptLineList } from './ReceiptLineList';
import { ReceiptSummaryCard } from './ReceiptSummaryCard';
import { ReceiptLayout } from './ReceiptLayout';
import { useOpenTab } from './useOpenTab';

/** A receipt whose purchase is certainly in the pantry already. */
export function DuplicateReceipt({ receipt }: { receipt: Receipt }) {
  const today = useToday();
  const { openPantry, openScan } = useOpenTab();
  const deletion = useDeleteReceipt(receipt.id);

  // The copy would only clutter the history. If deleting it fails, it stays there and does no harm.
  const deleteAnd = (leave: () => void) => () => {
    if (!receipt.confirmedAt) {
      deletion.mutate();
    }
    leave();
  };

  return (
    <ReceiptLayout
      isScrollable={false}
      footer={
        <LabelButton
          icon={Lock}
          label={`Confirm ${pluralize('item', receipt.foodLineCount, true)}`}
          isDisabled
          onPress={() => {}}
        />
      }
    >
      <ReceiptLineList
        lines={receipt.lines}
        header={
          <>
            <AlertCard
              tone="danger"
              icon={CopyX}
              title="Receipt already added"
              message={`${describeConfirmation(receipt.duplicateOf ?? receipt, today)} We won’t count it twice, so your pantry hasn’t changed.`}
              actions={[
                { label: 'View pantry', onPress: deleteAnd(openPantry) },
                { label: 'Scan another', onPress: deleteAnd(openScan) },
              ]}
            />
            <ReceiptSummaryCard receipt={receipt} />
            <SectionTitle
              variant="overline"
              title="Already in your pantry"
              className="-mb-2"
            />
          </>
        }
      />
    </ReceiptLayout>
  );
}
