import { useState } from 'react';
import { View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { FoodFields } from '../../components/FoodFields';
import { LabelButton } from '../../components/LabelButton';
import { ModalSheet } from '../../components/ModalSheet';
import { Typography } from '../../components/Typography';
import { useCatalogue } from '../../hooks/useCatalogue';
import { type FoodForm, useFoodForm } from '../../hooks/useFoodForm';
import type { Receipt, ReceiptLine } from '../../services/api';
import { estimateExpiry } from '../../utils/shelfLife';
import { buildEditedLine } from './receiptDraft';
import { PhotoWindow } from './ReceiptPhotos';

interface LineEditorSheetProps {
  /** With the user's edits. */
  receipt: Receipt;
  /** Omit it to add a line. */
  line?: ReceiptLine;
  onSave(line: ReceiptLine): void;
  onRemove(line: ReceiptLine): void;
  onClose(): void;
}

export function LineEditorSheet({
  receipt,
  line,
  onSave,
  onRemove,
  onClose,
}: LineEditorSheetProps) {
  const catalogue = useCatalogue();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const form = useFoodForm({
    food: line,
    fixedFields: line && { quantity: !line.isQuantityEstimated },
    estimateExpiry: (shelfLife, location) =>
      estimateExpiry(shelfLife, location, receipt.purchasedAt),
    onSubmit: details => {
      const food = {
        canonicalName: catalogue.getCanonicalName(details.name),
        category: catalogue.findSimilar(details.name)?.category ?? '',
      };
      onSave(buildEditedLine(receipt.id, line, details, food));
      onClose();
    },
  });

  const footer = isAskingToDiscard ? (
    <>
      <Typography role="alert" variant="bodyStrong" className="text-center">
        Discard your changes to this line?
      </Typography>
      <View className="flex-row gap-2">
        <LabelButton
          variant="danger"
          label="Discard"
          className="flex-1"
          onPress={onClose}
        />
        <LabelButton
          label="Keep editing"
          className="grow"
          onPress={() => setIsAskingToDiscard(false)}
        />
      </View>
    </>
  ) : (
    <View className="flex-row gap-2">
      {line && (
        <LabelButton
          variant="danger"
          label="Delete"
          onPress={() => {
            onClose();
            onRemove(line);
          }}
        />
      )}
      <LabelButton
        label={line ? 'Save line' : 'Add line'}
        className="flex-1"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );

  return (
    <ModalSheet
      title={line ? 'Edit line' : 'Add a line'}
      footer={footer}
      onClose={form.dirty ? () => setIsAskingToDiscard(true) : onClose}
    >
      {receipt.status === 'failed' && <PhotoWindow receipt={receipt} />}
      <FoodFields
        form={form}
        nameAccessory={
          line?.rawText ? <PrintedText line={line} form={form} /> : null
        }
      />
    </ModalSheet>
  );
}

function PrintedText({ line, form }: { line: ReceiptLine; form: FoodForm }) {
  const catalogue = useCatalogue();
  const hasAlternatives = line.alternatives.length > 0;
  return (
    <View className="-mt-2 gap-1">
      <Typography variant="caption" color="textSecondary">
        Printed as “{line.rawText}”{hasAlternatives && '\nIt could also be:'}
      </Typography>
      <View className="flex-row flex-wrap gap-x-2">
        {line.alternatives.map(canonicalName => {
          const name = catalogue.getDisplayName(canonicalName);
          return (
            <FilterChip
              key={canonicalName}
              label={name}
              emoji={catalogue.get(canonicalName)?.icon}
              isSelected={form.values.name === name}
              onPress={() => form.changeName(name)}
            />
          );
        })}
      </View>
    </View>
  );
}
