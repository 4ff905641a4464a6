import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import { useEffect, useState } from 'react';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { LabelButton } from '../../components/LabelButton';
import { useShowToast } from '../../components/ToastProvider';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useConfirmReceipt } from '../../hooks/useReceipts';
import {
  describeError,
  type Receipt,
  type ReceiptLine,
} from '../../services/api';
import { useDevice } from '../../services/device';
import { DeleteReceiptSheet } from './DeleteReceiptSheet';
import { LineEditorSheet } from './LineEditorSheet';
import { PossibleDuplicateAlert } from './PossibleDuplicateAlert';
import { ReceiptLineList } from './ReceiptLineList';
import { PhotoWindow } from './ReceiptPhotos';
import { ReceiptSummaryCard } from './ReceiptSummaryCard';
import { ReceiptLayout } from './ReceiptLayout';
import { useOpenTab } from './useOpenTab';
import { useReceiptDraft } from './useReceiptDraft';

type OpenSheet = { type: 'line'; line?: ReceiptLine } | { type: 'deletion' };

/** Reviews a parsed receipt, or takes the lines of a failed one by hand. */
export function ReceiptEditor({ receipt }: { receipt: Receipt }) {
  const navigation = useNavigation();
  const { openPantry } = useOpenTab();
  const { haptics } = useDevice();
  const showToast = useShowToast();
  const confirmation = useConfirmReceipt(receipt.id);
  const { draft, isEdited, saveLine, deleteLine, changeDate } =
    useReceiptDraft(receipt);
  const [isDifferentPurchase, setIsDifferentPurchase] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const [openSheet, setOpenSheet] = useState<OpenSheet>();

  // Leaves after the render that turns the guard off.
  useEffect(() => {
    if (confirmation.isSuccess) {
      openPantry();
    } else if (isDeleted) {
      navigation.goBack();
    }
  }, [confirmation.isSuccess, isDeleted, navigation, openPantry]);

  const editedReceipt = { ...receipt, ...draft };
  const foodLineCount = draft.lines.filter(line => line.isFood).length;
  const itemCountText = pluralize('item', foodLineCount, true);
  const earlierReceipt = isDifferentPurchase ? null : receipt.duplicateOf;
  const addLine = () => setOpenSheet({ type: 'line' });
  const closeSheet = () => setOpenSheet(undefined);

  function confirm() {
    confirmation.mutate(
      { ...draft, isDifferentPurchase },
      {
        onSuccess: () => {
          haptics.play('success');
          showToast({
            icon: Check,
            title: `${itemCountText} added to your pantry`,
          });
        },
      },
    );
  }

  const listHeader = (
    <>
      {earlierReceipt && (
        <PossibleDuplicateAlert
          earlierReceipt={earlierReceipt}
          onOverride={() => {
            setIsDifferentPurchase(true);
            confirmation.reset();
          }}
        />
      )}
      <ReceiptSummaryCard receipt={editedReceipt} onChangeDate={changeDate} />
      {receipt.status === 'failed' && <PhotoWindow receipt={receipt} />}
    </>
  );

  const listFooter = (
    <>
      {(foodLineCount === 0 || receipt.status === 'failed') && (
        <LabelButton
          variant="outlined"
          icon={Plus}
          label={
            foodLineCount === 0 ? 'Add the first line' : 'Add another line'
          }
          onPress={addLine}
        />
      )}
      {!receipt.confirmedAt && (
        <LabelButton
          variant="dangerText"
          isCompact
          label="Delete this receipt"
          onPress={() => setOpenSheet({ type: 'deletion' })}
        />
      )}
    </>
  );

  return (
    <ReceiptLayout
      isScrollable={false}
      titleAction={
        <IconButton icon={Plus} label="Add a line" onPress={addLine} />
      }
      footer={
        <>
          {confirmation.error && (
            <FieldError message={describeError(confirmation.error)} />
          )}
          <LabelButton
            icon={earlierReceipt ? Lock : Check}
            label={foodLineCount > 0 ? `Confirm ${itemCountText}` : 'Confirm'}
            isDisabled={earlierReceipt !== null || foodLineCount === 0}
            isBusy={confirmation.isPending || confirmation.isSuccess}
            onPress={confirm}
          />
        </>
      }
    >
      <ReceiptLineList
        lines={draft.lines}
        header={listHeader}
        footer={listFooter}
        actions={{
          edit: line => setOpenSheet({ type: 'line', line }),
          accept: line =>
            saveLine({ ...line, isFood: true, needsReview: false }),
          remove: deleteLine,
        }}
      />
      {openSheet?.type === 'line' && (
        <LineEditorSheet
          receipt={editedReceipt}
          line={openSheet.line}
          onSave={saveLine}
          onRemove={deleteLine}
          onClose={closeSheet}
        />
      )}
      {openSheet?.type === 'deletion' && (
        <DeleteReceiptSheet
          receiptId={receipt.id}
          onDeleted={() => {
            closeSheet();
            setIsDeleted(true);
          }}
          onCancel={closeSheet}
        />
      )}
      <UnsavedChangesGuard
        hasChanges={isEdited && !confirmation.isSuccess && !isDeleted}
      />
    </ReceiptLayout>
  );
}
