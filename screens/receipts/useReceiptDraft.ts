import { useState } from 'react';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { CalendarDate, Receipt, ReceiptLine } from '../../services/api';
import {
  changePurchaseDate,
  putLine,
  type ReceiptDraft,
  removeLine,
} from './receiptDraft';

/** Holds the user's edits to a receipt. A refetch of the receipt does not replace them. */
export function useReceiptDraft({ lines, purchasedAt }: Receipt) {
  const showUndoToast = useUndoToast();
  const [initialDraft] = useState<ReceiptDraft>({ lines, purchasedAt });
  const [draft, setDraft] = useState(initialDraft);
  return {
    draft,
    isEdited: draft !== initialDraft,
    saveLine: (line: ReceiptLine) =>
      setDraft(current => putLine(current, line)),
    deleteLine(line: ReceiptLine) {
      const index = draft.lines.indexOf(line);
      setDraft(current => removeLine(current, line.id));
      showUndoToast(`${line.name} deleted`, () =>
        setDraft(current => putLine(current, line, index)),
      );
    },
    changeDate: (date: CalendarDate) =>
      setDraft(current => changePurchaseDate(current, date)),
  };
}
